import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useEnvironment';
import { useErrorText } from '../hooks/useErrorText';
import { useFormatters } from '../hooks/useFormatters';
import type { LiveResult } from '../hooks/useLiveQuery';
import { Banner } from './Banner';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { Skeleton, type SkeletonShape } from './Skeleton';

interface ResultProps<Data> {
  result: LiveResult<Data>;
  skeleton?: SkeletonShape;
}

/** Says when stored data was last updated, while the server cannot be reached. */
export function OfflineBanner({ result }: ResultProps<unknown>) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const isOnline = useIsOnline();
  if (isOnline && !result.error) {
    return null;
  }
  const updatedAt = result.getUpdatedAt();
  const message = updatedAt
    ? t('common.offlineSince', { time: formatDayAndTime(updatedAt) })
    : t('common.offlineTitle');
  return <Banner icon="cloud-off-outline" message={message} />;
}

/** What a screen shows while it has no data: a skeleton, or the cause and a retry. */
export function QueryPlaceholder({
  result,
  skeleton = 'rows',
}: ResultProps<unknown>) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={t('common.offlineTitle')}
        message={t('common.offlineNoData')}
      />
    );
  }
  if (result.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.loadFailed')}
        message={describeError(result.error)}
      >
        <Button
          variant="outline"
          label={t('common.retry')}
          onPress={result.retry}
        />
      </EmptyState>
    );
  }
  return <Skeleton shape={skeleton} />;
}

/** For a screen whose title and layout depend on data that it does not have yet. */
export function PlaceholderScreen(props: ResultProps<unknown>) {
  return (
    <Screen>
      <QueryPlaceholder {...props} />
    </Screen>
  );
}

/** Renders the loading, error and offline states of `result` around its content. */
export function QueryContent<Data>({
  result,
  skeleton,
  children,
}: ResultProps<Data> & { children(data: Data): ReactNode }) {
  if (
    result.data === undefined ||
    result.error?.reason === 'permission_denied'
  ) {
    return <QueryPlaceholder result={result} skeleton={skeleton} />;
  }
  return (
    <>
      <OfflineBanner result={result} />
      {children(result.data)}
    </>
  );
}
