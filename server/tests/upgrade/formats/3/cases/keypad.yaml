user: kiosk
function: get_json
arguments: {path: /kiosk/keypad}
response: {academy_name: Maple Coding, language: en, kiosk_name: Door, paused_until: null, min_digit_count: 4,
  max_digit_count: 4}
