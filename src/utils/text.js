const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

/** Returns, for example, "1 rack" or "2 racks". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatOrdinal(rank) {
  const isTeen = Math.floor((rank % 100) / 10) === 1;
  return `${rank}${(!isTeen && ORDINAL_SUFFIXES[rank % 10]) || 'th'}`;
}

/** Joins the details that are present, for example into "Race to 5 · 2 lives left". */
export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}

export function getInitials(name) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => Array.from(word)[0]?.toUpperCase()).join('');
}

/** Ignores case, Latin accents and surrounding spaces. */
export function matchesSearch(text, searchText) {
  const normalizeText = (value) =>
    value
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]/g, '')
      .toLowerCase();
  return normalizeText(text).includes(normalizeText(searchText.trim()));
}
