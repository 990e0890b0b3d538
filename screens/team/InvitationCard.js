import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { requestConfirmation } from '../../hooks/confirmation';
import { useAction } from '../../hooks/useAction';
import { useMemberships } from '../../hooks/useMemberships';
import { useToast } from '../../hooks/useToast';
import { layout } from '../../theme';

export function InvitationCard({ invitation }) {
  const { id, organizationName: name, role, storeNames } = invitation;
  const { t } = useTranslation();
  const { respondToInvitation } = useMemberships();
  const { showSuccess } = useToast();

  const [accept, isAccepting] = useAction(async () => {
    await respondToInvitation(id, true);
    showSuccess(t('team.invitation.accepted', { name }));
  });

  const [decline, isDeclining] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'mail-open-outline',
      title: t('team.invitation.declineTitle'),
      message: t('team.invitation.declineMessage', { name }),
      confirmLabel: t('team.invitation.declineConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await respondToInvitation(id, false);
      showSuccess(t('team.invitation.declined'));
    }
  });

  return (
    <Card style={layout.stack}>
      <View style={[layout.row, layout.stack]}>
        <IconTile icon="mail-open-outline" tone="green" />
        <View style={layout.fill}>
          <Text variant="rowTitle">{t('team.invitation.title', { name })}</Text>
          <Text variant="caption" isSecondary numberOfLines={3}>
            {[t(`roles.${role}`), ...storeNames].join(' · ')}
          </Text>
        </View>
      </View>
      <View style={layout.row}>
        <Button
          label={t('team.invitation.decline')}
          variant="neutral"
          isCompact
          isDisabled={isAccepting}
          onPress={decline}
          style={layout.fill}
        />
        <Button
          label={t('team.invitation.accept')}
          isCompact
          isBusy={isAccepting}
          isDisabled={isDeclining}
          onPress={accept}
          style={layout.fill}
        />
      </View>
    </Card>
  );
}
