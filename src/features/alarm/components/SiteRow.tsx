import { useTranslation } from 'react-i18next';
import { Chip } from '../../../shared/components/Chip';
import { ListRow } from '../../../shared/components/ListRow';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { AlarmSite } from '../../../shared/types/documents';
import { capitalizeText } from '../../../shared/utils/formatters';
import { getDisplayState, STATE_STYLES } from '../utils/siteDisplay';

export function SiteRow({ site }: { site: AlarmSite }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const navigation = useAppNavigation();
  const state = getDisplayState(site);
  const { icon, tone } = STATE_STYLES[state];
  const changedAt =
    state === 'pending'
      ? site.updatedAt
      : (site.triggeredAt ?? site.confirmedAt);
  return (
    <ListRow
      icon="shield-home"
      tone={tone}
      title={site.name}
      subtitle={
        changedAt !== null && capitalizeText(formatDayAndTime(changedAt))
      }
      trailing={
        <Chip icon={icon} tone={tone} label={t(`alarm.states.${state}`)} />
      }
      hasChevron={false}
      onPress={() => navigation.navigate('AlarmSite', { siteId: site.id })}
    />
  );
}
