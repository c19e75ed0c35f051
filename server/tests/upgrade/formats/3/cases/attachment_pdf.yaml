user: mother
function: get_linked_file
arguments: {path: /attachments/70251b91-89e1-4d7a-a936-9cbfe54e7efb/link}
response: {content_type: application/pdf, content_disposition: inline; filename="Loops.pdf", sha256: 5ad27c09bc1a65c5c2a04aebd5b1041fc57b9f18d1750ed02b01c2ca75482c5a}
