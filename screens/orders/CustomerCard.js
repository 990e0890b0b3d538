import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useDevice } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { formatPhone } from '../../utils/phone';

export function CustomerCard({ name, phone }) {
  const { t } = useTranslation();
  const { dialer } = useDevice();
  const { showFailure } = useToast();

  async function callCustomer() {
    try {
      await dialer.call(phone);
    } catch {
      showFailure(t('orders.callFailed'));
    }
  }

  return (
    <RowGroup>
      <Row
        leading={<Avatar name={name} size={44} isRound />}
        title={name}
        subtitle={phone && formatPhone(phone)}
        trailing={
          Boolean(phone) && (
            <IconButton
              icon="call-outline"
              variant="tinted"
              label={t('orders.call', { name })}
              onPress={callCustomer}
            />
          )
        }
      />
    </RowGroup>
  );
}
