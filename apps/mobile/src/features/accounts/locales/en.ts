export const en = {
  refusals: { wrong_credentials: 'Wrong e-mail address or password' },
};
