import { typography } from '../../theme';

export const codeInputStyle = {
  fontFamily: typography.key.fontFamily,
  fontSize: 24,
  letterSpacing: 10,
  textAlign: 'center',
};
