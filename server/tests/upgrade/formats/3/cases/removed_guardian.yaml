user: admin
function: post_form
arguments:
  path: /roster/preview
  body: {text: 'Name,Birth date,Level,Guardian e-mail

      박민아,2016-03-14,elementary,unlinked_parent@example.com'}
response:
  sheet_name: ''
  sheet_names: ['']
  columns:
  - {title: Name, sample: 박민아, field: name, has_unattributed_emails: false}
  - {title: Birth date, sample: '2016-03-14', field: birth_date, has_unattributed_emails: false}
  - {title: Level, sample: elementary, field: school_level, has_unattributed_emails: false}
  - {title: Guardian e-mail, sample: unlinked_parent@example.com, field: guardian_email, has_unattributed_emails: false}
  has_required_columns: true
  is_encoding_uncertain: false
  ambiguous_date: null
  rows:
  - number: 2
    status: existing
    name: 박민아
    birth_date: '2016-03-14'
    school_level: elementary
    added_class_names: []
    added_enrollments: []
    added_emails: []
    added_contacts: []
    first_row_number: null
    warnings: [unlinked_parent@example.com was removed. You can invite it on the student’s page.]
    error_message: ''
