export const en = {
  "title": "When can you play?",
  "saving": "Saving",
  "notSaved": "Your times are not saved yet.",
  "evenings": "+ Evenings",
  "weekend": "+ Weekend",
  "enter": "Enter times",
  "copy": "Copy from {{sport}}",
  "grid": "Your week. Use “Enter times” to change it with a form.",
  "hint": "Tap or drag to mark when you are free.",
  "day": "Day",
  "from": "From",
  "to": "To",
  "add": "Add",
  "removeThis": "Remove {{what}}",
  "exceptions": "Exceptions",
  "addException": "Add an exception",
  "away": "Away",
  "extra": "Extra time",
  "firstDate": "First day",
  "lastDate": "Last day",
  "allSports": "All sports",
  "wholeDay": "Whole day",
  "toFind": "Find a game",
  "refusals": {
    "ends_before_start": "Choose an end after the start",
    "too_many_exceptions": "You can have up to {{limit}} exceptions"
  }
};
