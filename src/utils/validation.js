/** Returns react-hook-form rules for a name, counted in code points as the server counts it. */
export function createNameRules(minLength, maxLength) {
  return {
    validate: (value) => {
      const { length } = Array.from(value.trim().replace(/\s+/g, ' ').normalize('NFC'));
      const isValid = length >= minLength && length <= maxLength;
      return isValid || `Use ${minLength} to ${maxLength} characters.`;
    },
  };
}

export const DISPLAY_NAME_RULES = createNameRules(2, 24);
export const GROUP_NAME_RULES = createNameRules(3, 40);

export const EMAIL_RULES = {
  validate: (value) =>
    /^\S+@\S+\.\S+$/.test(value.trim()) || 'Enter an e-mail address like name@example.com.',
};
