export const en = {
  refusals: {
    group_full: 'This group has no room for more people',
    cannot_join_group: 'One of these clubmates cannot join this group',
    too_many_groups: 'You are in {{limit}} groups. Leave one first.',
    last_organiser: 'Make somebody else an organiser first',
    too_many_courts: 'That is more courts than the group plays on',
  },
};
