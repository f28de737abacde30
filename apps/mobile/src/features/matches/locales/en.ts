export const en = {
  "title": "Match",
  "against": "You vs {{names}}",
  "book": "Book at the club",
  "bookedCourt": "We booked court",
  "noCourt": "None yet",
  "held": "{{court}} was free when we last looked. Book it at the club to be sure.",
  "cancel": "Cancel match",
  "cantMakeIt": "Can't make it",
  "notPlayed": "Not played",
  "offTitle": "Call this match off?",
  "offMessage": "The other players will be told.",
  "status": {
    "scheduled": "Scheduled",
    "cancelled": "Cancelled",
    "not_played": "Not played",
    "awaiting_confirmation": "Awaiting confirmation",
    "confirmed": "Confirmed",
    "disputed": "Disputed",
    "void": "Void"
  },
  "refusals": {
    "player_busy": "One of you has another match then. Pick another moment.",
    "match_closed": "This match is no longer scheduled",
    "too_late_to_cancel": "It is too late to cancel. Use “Can’t make it”."
  }
};
