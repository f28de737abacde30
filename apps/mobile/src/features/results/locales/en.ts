export const en = {
  refusals: {
    score_refused: "This score can't be right. Check it and try again.",
    result_too_early: "The match hasn't started yet",
    result_settled: 'This result is already settled',
    result_changed: 'The score has just changed. Check it again.',
    result_own_side: 'The other side has to answer this',
    result_own_match: 'Another admin has to decide on your own match',
    result_match_overlaps: 'A player had another match at that time',
  },
};
