user: teacher
function: get_linked_file
arguments: {path: /attachments/fd25d423-5641-4230-a25e-d2df16d7ba3a/link}
response: {content_type: application/octet-stream, content_disposition: attachment; filename="loops.py",
  sha256: 9313e01ad9f1d98c7027571b3b6ad9274c501f827fb26823589739dcbc7dd5d6}
