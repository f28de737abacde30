export const en = {
  refusals: {
    own_suspension: 'You cannot suspend yourself',
    not_a_junior: 'By the date of birth on the list, this member is not a junior',
  },
};
