import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useAccount } from '../../hooks/useAccount';
import { formatPhone } from '../../utils/phone';

export function ProfileCard({ onPress }) {
  const { t } = useTranslation();
  const { user, membership, organization } = useAccount();
  const name = (user ?? membership).displayName;

  return (
    <RowGroup>
      <Row
        {...(name ? { leading: <Avatar name={name} size={56} isRound /> } : { icon: 'person-outline' })}
        title={name || formatPhone(user.phone)}
        subtitle={membership ? `${t(`roles.${membership.role}`)} · ${organization.name}` : t('settings.noStore')}
        onPress={onPress}
      />
    </RowGroup>
  );
}
