export const refusals = {
  chat_account_gone: "This account was deleted, so it can't get messages.",
  chat_needs_verification:
    'You can send messages once your account is verified.',
};
