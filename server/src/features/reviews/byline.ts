const notAName =
  /^(dra?|mrs?|ms|mx|sra?|jr|ii|iii|iv|[dm]?pt|pta|otr?(\/l)?|otd|cota(\/l)?|(ccc-)?slp|phd)$/i;

/** "Dana W." for "Dr. Dana Whitfield, DPT". A review never shows a whole surname. */
export function byline(fullName: string): string {
  const parts = fullName
    .split(',')
    .map((part) =>
      part
        .split(' ')
        .filter((word) => word && !notAName.test(word.replaceAll('.', ''))),
    );
  const [beforeComma = [], afterComma = []] = parts;
  const surnameFirst = beforeComma.length === 1;
  const [first = fullName, ...rest] = surnameFirst
    ? [...afterComma, ...beforeComma]
    : beforeComma;
  const initial = /\p{Letter}/u.exec(rest.at(-1) ?? '')?.[0];
  return initial ? `${first} ${initial.toUpperCase()}.` : first;
}
