import { useTranslation } from 'react-i18next';

import Avatar from '../../components/Avatar';
import Badge from '../../components/Badge';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { useJoinDetails } from '../../hooks/useJoinDetails';

export default function WorkspaceCard({ membership, unreadCount, isActive, isDisabled, onPress }) {
  const { t } = useTranslation('settings');
  const joinDetails = useJoinDetails();
  const { workspaceName, role } = membership;
  const details = [t(`roles.${role}`), isActive && t('workspace.current')];
  const unreadLabel = unreadCount > 0 && t('workspace.unread', { count: unreadCount });

  return (
    <RowGroup>
      <Row
        aria-label={joinDetails([workspaceName, ...details, unreadLabel])}
        leading={<Avatar name={workspaceName} size={48} />}
        title={workspaceName}
        titleDirection="content"
        subtitle={joinDetails(details)}
        trailing={
          <>
            <Badge count={unreadCount} />
            {isActive && <Icon name="checkmark-circle" size={22} color="link" />}
          </>
        }
        hasChevron={!isActive}
        isDisabled={isDisabled}
        onPress={onPress}
      />
    </RowGroup>
  );
}
