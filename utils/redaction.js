const SENSITIVE_PATTERNS = [
  // JSON, whole or truncated.
  /[{[].*/gs,
  // A session or device token.
  /eyJ[\w.-]+/g,
  // A phone number, sign-in code or PIN.
  /\+?\d[\d ()-]{2,}\d/g,
];
const STACK_FRAME_PATTERN = /^\s+at /;

/** Returns a new Error with the name and frames of error, and a message without personal data or secrets. */
export function redactError(error) {
  const {
    name,
    message,
    stack = '',
  } = error instanceof Error ? error : new Error(`A value of type ${typeof error} was thrown`);
  const redactedMessage = SENSITIVE_PATTERNS.reduce((text, pattern) => text.replace(pattern, '<redacted>'), message);
  // A stack starts with the original message.
  const frames = stack.split('\n').filter((line) => STACK_FRAME_PATTERN.test(line));
  return Object.assign(new Error(redactedMessage), {
    name,
    stack: [`${name}: ${redactedMessage}`, ...frames].join('\n'),
  });
}
