user: mother
function: get_linked_file
arguments: {path: /attachments/c3cbb54c-ba58-4be1-8c11-a4f0cccec6c4/link}
response: {content_type: application/pdf, content_disposition: inline; filename="Loops.pdf", sha256: 5ad27c09bc1a65c5c2a04aebd5b1041fc57b9f18d1750ed02b01c2ca75482c5a}
