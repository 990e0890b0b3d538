import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberActions } from './MemberActions';
import {
  createMemberSchema,
  getInitialValues,
  getMemberAction,
  toMembershipInput,
  toMembershipUpdate,
} from './memberForm';
import { MemberStoresField } from './MemberStoresField';
import { PinField } from './PinField';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FieldFrame } from '../../components/FieldFrame';
import { FormField } from '../../components/FormField';
import { PhoneField } from '../../components/PhoneField';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useSelectedStore } from '../../hooks/useSelectedStore';
import { useTeamActions } from '../../hooks/useTeam';
import { useToast } from '../../hooks/useToast';
import { formatPhone } from '../../utils/phone';
import { getMemberState } from '../../utils/team';

const PHONE_ROLES = ['manager', 'stock_clerk'];
const FIELDS_BY_ERROR_CODE = { duplicate_pin: 'pin', pin_required: 'pin', invalid_phone: 'phone' };

/** Edits `member`, or adds a person with `role`. */
export function MemberEditorScreen({ navigation, route }) {
  const { member, role = member.role } = route.params;
  const { t } = useTranslation();
  const { store } = useSelectedStore();
  const { addMember, updateMember } = useTeamActions();
  const { showSuccess } = useToast();
  const [initialValues] = useState(() => getInitialValues({ member, role, defaultStoreId: store.id }));
  const action = getMemberAction(member, role);
  const state = member && getMemberState(member);
  const isCashier = role === 'cashier';

  const form = useForm({
    initialValues,
    validationSchema: createMemberSchema(member, role),
    fieldsByErrorCode: { ...FIELDS_BY_ERROR_CODE, ...(!member && { already_member: 'phone' }) },
    async onSubmit(values) {
      const saved = await (action === 'save' || action === 'reactivate'
        ? updateMember(member.id, { ...toMembershipUpdate(values), active: true })
        : addMember(toMembershipInput(values)));
      showSuccess(t(`team.editor.done.${action}`, { name: saved.displayName }));
      closeEditor();
    },
  });
  const allowExit = useDiscardGuard(form.dirty);

  function closeEditor() {
    allowExit();
    navigation.goBack();
  }

  return (
    <Screen
      title={member ? t(`roles.${role}`) : t(isCashier ? 'team.editor.newCashier' : 'team.editor.newInvitation')}
      subtitle={member?.phone && formatPhone(member.phone)}
      footer={<Button label={t(`team.editor.submit.${action}`)} onPress={form.submit} isBusy={form.isSubmitting} />}
    >
      {member && state !== 'active' && (
        <Banner icon="information-circle-outline" message={t(`team.editor.notes.${state}`)} />
      )}
      <FormField form={form} name="displayName" label={t('common.name')} autoCapitalize="words" autoComplete="off" />
      {action === 'invite' && <PhoneField form={form} hint={t('team.editor.phoneHint')} autoComplete="off" />}
      {!isCashier && (
        <FieldFrame label={t('team.editor.role')} hint={t(`team.roleDescriptions.${form.values.role}`)}>
          <Segments
            options={PHONE_ROLES.map((value) => ({ value, label: t(`roles.${value}`) }))}
            {...form.bindChoice('role')}
          />
        </FieldFrame>
      )}
      <MemberStoresField form={form} />
      {isCashier && <PinField form={form} member={member} />}
      {action === 'save' && <MemberActions member={member} onDone={closeEditor} />}
    </Screen>
  );
}
