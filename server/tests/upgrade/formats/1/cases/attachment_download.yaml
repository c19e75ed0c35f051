user: teacher
function: get_linked_file
arguments: {path: /attachments/81a5265a-cda7-442e-8062-09ce4b2fbb3b/link}
response: {content_type: application/octet-stream, content_disposition: attachment; filename="loops.py",
  sha256: 9313e01ad9f1d98c7027571b3b6ad9274c501f827fb26823589739dcbc7dd5d6}
