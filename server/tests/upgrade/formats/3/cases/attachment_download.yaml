user: teacher
function: get_linked_file
arguments: {path: /attachments/16d61958-66a6-400f-a701-06745bd4e7b4/link}
response: {content_type: application/octet-stream, content_disposition: attachment; filename="loops.py",
  sha256: 9313e01ad9f1d98c7027571b3b6ad9274c501f827fb26823589739dcbc7dd5d6}
