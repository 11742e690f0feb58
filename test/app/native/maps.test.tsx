import Mapbox from '@rnmapbox/maps';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { getDistanceM } from '../../../contracts/geo';
import { createMapboxComponents } from '../../../src/native/maps/mapboxComponents';
import { tilelessComponents } from '../../../src/native/maps/tilelessComponents';
import { advanceTime, emitLayout } from '../../support/renderApp';

// Each component is a host element of the same name, so a test can read its props.
jest.mock('@rnmapbox/maps', () => ({
  __esModule: true,
  default: {
    MapView: 'MapView',
    setAccessToken: jest.fn(async () => {}),
    setTelemetryEnabled: jest.fn(),
  },
  Camera: 'Camera',
  FillLayer: 'FillLayer',
  LineLayer: 'LineLayer',
  MarkerView: 'MarkerView',
  ShapeSource: 'ShapeSource',
}));

jest.mock('../../../src/shared/hooks/useMotion');

const CENTER = { lat: -34.6, lng: -58.4 };

function renderMap({ MapView, Marker, Circles, Lines }, props) {
  render(
    <MapView
      camera={{ center: CENTER, zoom: 14 }}
      insets={{ top: 50, bottom: 300 }}
      {...props}
    >
      <Circles circles={[{ ...CENTER, radiusM: 500 }]} color="blue" />
      <Lines lines={[[CENTER]]} color="blue" />
      <Marker position={CENTER}>
        <Text>Corolla</Text>
      </Marker>
    </MapView>,
  );
}

describe('with a Mapbox token', () => {
  const onUserGesture = jest.fn();

  function renderMapbox() {
    renderMap(createMapboxComponents('pk.token', { reportError: jest.fn() }), {
      onUserGesture,
    });
  }

  test('no map view is created before the token is set', async () => {
    renderMapbox();
    expect(screen.toJSON()).toBeNull();
    await advanceTime(0);
    expect(screen.getByText('Corolla')).toBeOnTheScreen();
  });

  describe('once the token is set', () => {
    beforeEach(async () => {
      renderMapbox();
      await advanceTime(0);
    });

    test('telemetry is off', () => {
      expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
    });

    test('a coordinate is longitude first', () => {
      expect(screen.root.findByType('MarkerView').props.coordinate).toEqual([
        -58.4, -34.6,
      ]);
    });

    test('a zone is a polygon with its radius in meters', () => {
      const [zone] = screen.root.findByType('ShapeSource').props.shape.features;
      const radiiM = zone.geometry.coordinates[0].map(([lng, lat]) =>
        Math.round(getDistanceM(CENTER, { lat, lng })),
      );
      expect(new Set(radiiM)).toEqual(new Set([500]));
    });

    test('only a camera change by gesture is reported as one', () => {
      for (const isGestureActive of [false, true]) {
        fireEvent(screen.root, 'cameraChanged', {
          properties: { center: [0, 0] },
          gestures: { isGestureActive },
        });
      }
      expect(onUserGesture).toHaveBeenCalledTimes(1);
    });
  });
});

test('without a Mapbox token, markers are drawn and a tile failure is reported', async () => {
  const onLoadStateChange = jest.fn();
  renderMap(tilelessComponents, { onLoadStateChange });
  await emitLayout();
  expect(screen.getByText('Corolla')).toBeOnTheScreen();
  expect(onLoadStateChange).toHaveBeenCalledWith(true);
});
