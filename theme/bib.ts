/** Pinnie's mark, a practice bib with a P, as SVG paths on a 100 × 100 grid. */
export const bib = {
  body: 'M28 8h8q2.5 0 3 2.5C40.5 19 44 24 50 24s9.5-5 11-13.5q.5-2.5 3-2.5h8q3 0 3 3c0 15 2 24 8 29q2 1.5 2 4v42q0 6-6 6H21q-6 0-6-6V44q0-2.5 2-4c6-5 8-14 8-29q0-3 3-3z',
  letter: 'M42 68V39h10a9 9 0 0 1 0 18H42',
  letterWidth: 7.5,
  mesh: [26, 34, 42, 50, 58, 66, 74].map((x) => `M${x} 83h0`).join(''),
  meshWidth: 3,
} as const;
