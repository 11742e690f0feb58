import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, getAvatarColor } from '../../../shared/components/Avatar';
import { Card } from '../../../shared/components/Card';
import { Column, Row } from '../../../shared/components/Layout';
import { ListRow } from '../../../shared/components/ListRow';
import { MapThumbnail } from '../../../shared/components/map/MapThumbnail';
import { Section } from '../../../shared/components/Section';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, getGlow, radii } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useUserId } from '../../../shared/hooks/useEnvironment';
import { useHasPassed } from '../../../shared/hooks/useNow';
import type { ShareSession } from '../../../shared/types/documents';
import { getRegionAround } from '../../../shared/utils/mapRegions';
import { useIncomingSessions, useLivePoint } from '../api/sessions';
import { TimeLeftText } from './TimeLeftText';

const MINI_MAP_RADIUS_M = 90;

function MiniMap({ session }: { session: ShareSession }) {
  const point = useLivePoint(session.id).data;
  return (
    point && (
      <MapThumbnail
        region={getRegionAround(point, MINI_MAP_RADIUS_M)}
        style={styles.miniMap}
      >
        <View
          style={[
            styles.dot,
            { backgroundColor: getAvatarColor(session.userName) },
          ]}
        />
      </MapThumbnail>
    )
  );
}

function SessionCard({ session }: { session: ShareSession }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isViewer = session.viewerIds.includes(useUserId());
  if (useHasPassed(session.endsAt)) {
    return null;
  }
  return (
    <Touchable
      onPress={() => navigation.navigate('LiveMap', { sessionId: session.id })}
    >
      <Card>
        <Row style={styles.content}>
          <Column fill>
            <ListRow
              leading={<Avatar name={session.userName} />}
              title={session.userName}
              subtitle={
                <>
                  {session.kind === 'escort' && `${t('sharing.enRoute')} · `}
                  <TimeLeftText endsAt={session.endsAt} />
                </>
              }
            />
          </Column>
          {isViewer && <MiniMap session={session} />}
        </Row>
      </Card>
    </Touchable>
  );
}

/** The contacts who are sharing with the user. A session disappears at `endsAt`, offline too. */
export function IncomingSessions() {
  const { t } = useTranslation();
  const sessions = useIncomingSessions().data ?? [];
  const haveAllEnded = useHasPassed(
    Math.max(0, ...sessions.map(({ endsAt }) => endsAt ?? Infinity)),
  );
  return (
    !haveAllEnded && (
      <Section title={t('sharing.live')}>
        {sessions.map(session => (
          <SessionCard key={session.id} session={session} />
        ))}
      </Section>
    )
  );
}

const styles = StyleSheet.create({
  content: { minHeight: 72, gap: 0 },
  miniMap: { alignSelf: 'stretch', width: '34%' },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.primary,
    boxShadow: getGlow('primary', 10),
  },
});
