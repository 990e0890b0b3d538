import { array, object, string } from 'yup';

import { getDefaultCountry, phoneRule } from '../../components/PhoneField';
import { parsePhone } from '../../utils/phone';
import { generatePin, MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../utils/pin';
import { getMemberState, isPinRequired } from '../../utils/team';
import { createNameRule } from '../../utils/validation';

const MAX_STORE_COUNT = 100;
const pinRule = string().matches(new RegExp(`^\\d{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`), {
  message: 'errors.pin_required',
  excludeEmptyString: true,
});

/** Returns what saving the form does: 'addCashier', 'invite', 'inviteAgain', 'reactivate' or 'save'. */
export function getMemberAction(member, role) {
  if (!member) {
    return role === 'cashier' ? 'addCashier' : 'invite';
  }
  const state = getMemberState(member);
  if (state === 'active' || state === 'invited') {
    return 'save';
  }
  return member.status === 'accepted' ? 'reactivate' : 'inviteAgain';
}

export function getInitialValues({ member, role, defaultStoreId }) {
  const storeIds = member?.storeIds ?? [defaultStoreId];
  return {
    role,
    displayName: member?.displayName ?? '',
    storeIds,
    phone: member?.phone ?? '',
    country: getDefaultCountry(),
    pin: role === 'cashier' && isPinRequired(member, storeIds) ? generatePin() : '',
  };
}

export function createMemberSchema(member, role) {
  const requirePin = ([storeIds], rule) =>
    isPinRequired(member, storeIds) ? rule.required('errors.pin_required') : rule;
  return object({
    displayName: createNameRule(),
    storeIds: array().min(1, 'team.editor.storeRequired').max(MAX_STORE_COUNT, 'team.editor.tooManyStores'),
    ...(role === 'cashier' && { pin: pinRule.when('storeIds', requirePin) }),
    ...(role !== 'cashier' && !member && { phone: phoneRule.required('validation.required') }),
  });
}

export function toMembershipUpdate({ role, displayName, storeIds, pin }) {
  return { role, displayName: displayName.trim(), storeIds, pin: pin || undefined };
}

export function toMembershipInput(values) {
  return { ...toMembershipUpdate(values), phone: parsePhone(values.phone, values.country) ?? undefined };
}
