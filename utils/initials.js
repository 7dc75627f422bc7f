const FIRST_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;

/** Returns the initials of the first and last word of `name`. Caseless scripts (Arabic, CJK) get one character. */
export function getInitials(name) {
  const initials = name
    .split(/\s+/)
    .map((word) => word.match(FIRST_CHARACTER_PATTERN)?.[0])
    .filter(Boolean);
  const [firstInitial = ''] = initials;
  const isCaseless = firstInitial.toUpperCase() === firstInitial.toLowerCase();

  return (
    initials.length < 2 || isCaseless ? firstInitial : firstInitial + initials.at(-1)
  ).toUpperCase();
}
