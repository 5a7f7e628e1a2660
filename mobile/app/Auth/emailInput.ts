export const EMAIL_INPUT = {
  isCode: true,
  icon: 'mail-outline',
  inputMode: 'email',
  autoComplete: 'email',
} as const;
