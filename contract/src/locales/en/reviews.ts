export const refusals = {
  review_not_open:
    'You can review this facility once it has approved your timesheet.',
  review_exists: "You've already reviewed this shift.",
};

export const problems = {
  stars: 'Choose from 1 to 5 stars.',
};
