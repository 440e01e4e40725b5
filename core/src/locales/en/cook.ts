export const cook = {};
