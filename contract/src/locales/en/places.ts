export const problems = {
  state: 'Write a US state, like IL or Illinois.',
  zip: 'A ZIP code has five digits, like 60611.',
  zip_unknown: "We can't place this ZIP code. Check it, or use one next to it.",
  zip_state:
    'ZIP code {{zip}} is in {{city}}, {{state}}. Check the ZIP code and the state.',
  map_box: 'This map area is empty.',
};
