import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../shared/components/Avatar';
import { Card } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useContactNames } from '../../contacts/api/contacts';

/** Says who will and who will not see the user's position. */
export function ViewersCard() {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const navigation = useAppNavigation();
  const { viewerNames, nonViewerNames } = useContactNames();
  const [firstViewerName] = viewerNames;
  const openContacts = () => navigation.navigate('Contacts');
  return (
    <Card>
      {firstViewerName ? (
        <ListRow
          leading={<Avatar name={firstViewerName} />}
          title={t('tracking.viewers', {
            count: viewerNames.length,
            names: formatList(viewerNames),
          })}
          subtitle={
            nonViewerNames.length > 0 &&
            t('tracking.nonViewers', {
              count: nonViewerNames.length,
              names: formatList(nonViewerNames),
            })
          }
          onPress={openContacts}
        />
      ) : (
        <ListRow
          icon="eye-off-outline"
          tone="warning"
          title={t('tracking.noViewersTitle')}
          subtitle={t('tracking.noViewersMessage')}
          onPress={openContacts}
        />
      )}
    </Card>
  );
}
