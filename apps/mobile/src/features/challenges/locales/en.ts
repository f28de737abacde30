export const en = {
  "compose": "Challenge {{name}}",
  "title": "Challenge",
  "duration": "Duration",
  "picked": "We picked the best moments",
  "count": "{{count}} of {{limit}}",
  "limit": "Up to {{limit}} moments",
  "start": "Start time",
  "noMoments": "You share no moment of this length",
  "note": "Add a note (optional)",
  "send": "Send challenge",
  "sent": "Challenge sent",
  "challengesYou": "{{name}} challenges you",
  "pick": "Tap a moment to accept",
  "accept": "Accept {{moment}}",
  "decline": "Decline",
  "withdraw": "Withdraw",
  "declineTitle": "Decline this challenge?",
  "withdrawTitle": "Withdraw this challenge?",
  "toMatch": "Open the match",
  "status": {
    "pending": "Pending",
    "accepted": "Accepted",
    "declined": "Declined",
    "withdrawn": "Withdrawn",
    "expired": "Expired"
  },
  "refusals": {
    "moments_invalid": "Offer different moments, on the quarter hour, within {{days}} days",
    "moment_too_soon": "A moment must be at least 2 hours away",
    "moment_passed": "That moment has started. Pick another.",
    "opponent_unavailable": "You can't challenge this member to this sport",
    "already_challenged": "There is already an open challenge between you",
    "too_many_challenges": "You have {{limit}} open challenges. Wait for an answer, or withdraw one.",
    "challenge_closed": "This challenge is no longer open"
  }
};
