export const JOIN_CODE_LENGTH = 6;

// Upper case only, so that the ordinary words of a pasted message do not match.
const CODE_IN_MESSAGE_PATTERN = /\b[A-HJ-NP-Z2-9]{3}[ -]?[A-HJ-NP-Z2-9]{3}\b/g;
const CODE_IN_LINK_PATTERN = /join\/(\w{6})/i;

const removeSeparators = (text) => text.replace(/[^a-z0-9]/gi, '');

/** Returns the code in typed text, an invite link or a whole invite message. */
export function parseJoinCode(input) {
  const text = input.normalize('NFKC');
  const pastedCode =
    text.match(CODE_IN_LINK_PATTERN)?.[1] ?? text.match(CODE_IN_MESSAGE_PATTERN)?.at(-1);
  return removeSeparators(pastedCode ?? text)
    .slice(0, JOIN_CODE_LENGTH)
    .toUpperCase();
}

export function formatJoinCode(code) {
  return `${code.slice(0, 3)} ${code.slice(3)}`;
}
