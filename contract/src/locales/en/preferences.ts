export const refusals = {};

export const problems = {
  dates_reversed: "The last day can't be before the first.",
  half_a_point: 'Give both the latitude and the longitude.',
};
