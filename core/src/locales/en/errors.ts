export const errors = {};
export const fieldErrors = {};
