import { privacy, rules } from './pages.en';

export const en = {
  title: 'Privacy and safety',
  rules,
  privacy,
  menu: 'Report or block',
  copyMessage: 'Copy this message',
  hide: {
    label: 'Hide me from Find',
    hint: 'You are not suggested to clubmates. You can still challenge.',
    note: 'You are hidden from Find',
    undo: 'Show me',
  },
  offRanking: {
    label: 'Leave me out of the Ranking and Feed',
    hint: 'Clubmates see neither your rating nor your results. You are still matched by level.',
    note: 'You stay out of the Ranking and Feed',
    undo: 'Take part',
  },
  block: {
    label: 'Block',
    question: 'Block {{name}}?',
    effect:
      'You will no longer see each other, and they are not told why. Your challenges, coming matches and duos with them end. Your chats with them disappear, so report a message first if you want to.',
    done: '{{name}} is blocked',
  },
  unblock: {
    label: 'Unblock',
    question: 'Unblock {{name}}?',
    effect: 'You can find, challenge and write to each other again.',
  },
  blocked: {
    title: 'Blocked members',
    intro: 'You and these members do not see each other. They have not been told.',
    none: 'You have blocked nobody',
    noneHint: 'To block somebody, tap the three dots on their page, their post or your chat.',
  },
  reasons: {
    harassment: 'Harassment',
    offensive: 'Offensive',
    spam: 'Spam',
    impersonation: 'Not who they say',
    other: 'Something else',
  },
  report: {
    of: { member: 'Report this member', message: 'Report this message', post: 'Report this post' },
    intro: "The club's admins get this, with your name. {{name}} is not notified.",
    why: 'What is wrong?',
    chooseReason: 'Choose a reason',
    note: 'What happened? (optional)',
    alsoBlock: 'Also block {{name}}',
    alsoBlockHint: 'This ends your chats, plans and duos with them',
    send: 'Send report',
    sent: 'Your report has gone to the admins',
    sentAndBlocked: 'Reported and blocked',
  },
  queue: {
    open_one: '1 open report',
    open_other: '{{count}} open reports',
    none: 'No open reports',
    noneHint: 'When somebody reports a member, message or post, it shows here.',
    by: 'Reported by {{name}} · {{when}}',
    quoted: { member: 'Name in the app', message: 'Chat message', post: 'Partner post' },
    remove: {
      member: 'Remove the photo and reset the name',
      message: 'Remove the message',
      post: 'Remove the post',
    },
    suspend: 'Suspend the member',
    close: 'Close without action',
    actAndClose: 'Apply and close',
    question: 'Close the report about {{name}}?',
    removeEffect: 'What was reported is removed for good.',
    closeEffect: 'The report is erased, and the admin log says what you decided.',
  },
  junior: {
    title: 'First, a yes from your parent or guardian',
    explanation:
      'You are under {{age}}, so you and your clubmates cannot see each other yet. Ask your parent or guardian to tell {{club}} whom you may play with: other juniors, or everyone.',
    meanwhile: 'You can already say when you are free',
  },
  consent: {
    title: "Guardian's consent",
    intro: 'This member is under {{age}}. Whom does their parent or guardian let them meet?',
    for: { nobody: 'Nobody', juniors: 'Other juniors', everyone: 'Everyone' },
    own: {
      nobody: 'Not given yet, so you see no clubmates',
      juniors: 'You can play with other juniors only',
      everyone: 'You can play with everyone at the club',
    },
    question: {
      nobody: 'Withdraw the consent for {{name}}?',
      juniors: 'May {{name}} meet other juniors only?',
      everyone: 'May {{name}} meet everyone, adults too?',
    },
    widening:
      'They can then find, challenge and write to each other. Record this only if a parent or guardian has told the club so.',
    narrowing: 'Challenges, coming matches and duos with anyone they may no longer meet will end.',
    record: 'Record this',
  },
  refusals: {
    own_suspension: 'You cannot suspend yourself',
    not_a_junior: 'By the date of birth on the list, this member is not a junior',
  },
};
