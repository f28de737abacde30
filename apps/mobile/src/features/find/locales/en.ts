export const en = {
  "title": "Find a game",
  "myTimes": "My times",
  "period": "Period",
  "days_one": "Today",
  "days_other": "Next {{count}} days",
  "total_one": "{{count}} clubmate is free when you are",
  "total_other": "{{count}} clubmates are free when you are",
  "sameLevel": "Same level",
  "level": "Level {{difference}}",
  "new": "new",
  "more_one": "+ {{count}} more moment",
  "more_other": "+ {{count}} more moments",
  "empty": "No overlaps. Widen your availability.",
  "doublesOnly": "Padel is played with four, and Find only covers singles.",
  "refusals": {}
};
