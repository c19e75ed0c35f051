openapi: 3.0.3
info:
  title: Codetrail API
  version: 2.0.0
  description: Requests need the header `App-Version` with 2.0.0 or later.
paths:
  /absence-reports/{report_id}:
    delete:
      operationId: withdraw_absence_report
      parameters:
      - in: path
        name: report_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - absence-reports
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /academies:
    post:
      operationId: create_academy
      tags:
      - academies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AcademyInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Academy'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /academy:
    put:
      operationId: update_academy
      parameters:
      - in: query
        name: preview
        schema:
          type: boolean
          default: false
        description: True returns the same response, and saves and sends nothing.
      tags:
      - academy
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AcademySettings'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedAcademy'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /academy/deletion:
    post:
      operationId: delete_academy
      tags:
      - academy
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeletionConfirmation'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /admin/month:
    get:
      operationId: get_academy_month
      parameters:
      - in: query
        name: month
        schema:
          type: string
          pattern: ^\d{4}-\d{2}$
      tags:
      - admin
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AcademyMonth'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /admin/month/students:
    get:
      operationId: list_month_students
      description: List the students behind one figure of the academy's month.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          default: ''
      - in: query
        name: group
        schema:
          enum:
          - students
          - joined
          - left
          - attendance
          - families
          type: string
          x-spec-enum-id: 8ca1d5be827d93fd
          default: students
          minLength: 1
      - in: query
        name: min_size
        schema:
          type: integer
          maximum: 500
          minimum: 0
          default: 0
      - in: query
        name: month
        schema:
          type: string
          pattern: ^\d{4}-\d{2}$
      tags:
      - admin
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MonthStudentPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /admin/month/ungraded-lessons:
    get:
      operationId: list_ungraded_lessons
      description: List the ungraded lessons of a month, oldest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          default: ''
      - in: query
        name: has_no_teacher
        schema:
          type: boolean
          default: false
        description: In place of `teacher_id`, for the classes without a teacher.
      - in: query
        name: min_size
        schema:
          type: integer
          maximum: 500
          minimum: 0
          default: 0
      - in: query
        name: month
        schema:
          type: string
          pattern: ^\d{4}-\d{2}$
      - in: query
        name: teacher_id
        schema:
          type: string
          format: uuid
      tags:
      - admin
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UngradedLessonPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /admin/overview:
    get:
      operationId: get_admin_overview
      tags:
      - admin
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminOverview'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /attachments:
    post:
      operationId: upload_attachment
      description: Store a file. It is deleted after 24 hours unless a notice is saved
        with its id.
      tags:
      - attachments
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/AttachmentUpload'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attachment'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /attachments/{attachment_id}:
    delete:
      operationId: delete_unattached_upload
      description: Delete an upload of the caller that belongs to no notice.
      parameters:
      - in: path
        name: attachment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attachments
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /attachments/{attachment_id}/link:
    get:
      operationId: get_attachment_link
      parameters:
      - in: path
        name: attachment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attachments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignedLink'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /attendance/arrive:
    post:
      operationId: record_arrival
      description: Record the arrival at the server's time. A second arrival is ignored.
      tags:
      - attendance
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CheckInInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceRecord'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /attendance/leave:
    post:
      operationId: record_departure
      description: Record the departure at the server's time. A second departure is
        ignored.
      tags:
      - attendance
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CheckInInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceRecord'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /attendance/workbook:
    get:
      operationId: export_attendance
      parameters:
      - in: query
        name: month
        schema:
          type: string
          pattern: ^\d{4}-\d{2}$
      tags:
      - attendance
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /auth/code/request:
    post:
      operationId: request_email_code
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailCodeRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /auth/code/verify:
    post:
      operationId: verify_email_code
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailCodeVerification'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /auth/other-sessions:
    delete:
      operationId: delete_other_sessions
      parameters:
      - in: query
        name: deletes_passkeys
        schema:
          type: boolean
          default: false
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /auth/passkey/options:
    post:
      operationId: create_passkey_sign_in_options
      tags:
      - auth
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PasskeySignInOptions'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /auth/passkey/verify:
    post:
      operationId: verify_passkey
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasskeyAssertion'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /auth/session:
    delete:
      operationId: delete_session
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /bookings/{booking_id}:
    delete:
      operationId: cancel_booking
      parameters:
      - in: path
        name: booking_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: preview
        schema:
          type: boolean
          default: false
        description: True returns the same response, and saves and sends nothing.
      tags:
      - bookings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimetableWrite'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /classes:
    get:
      operationId: list_classes
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/CourseClass'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: create_class
      parameters:
      - in: query
        name: preview
        schema:
          type: boolean
          default: false
        description: True returns the same response, and saves and sends nothing.
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewClass'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedClass'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /classes/{class_id}:
    get:
      operationId: get_class_detail
      parameters:
      - in: path
        name: class_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClassDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    put:
      operationId: update_class
      parameters:
      - in: path
        name: class_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: preview
        schema:
          type: boolean
          default: false
        description: True returns the same response, and saves and sends nothing.
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClassEdit'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedClass'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /classes/{class_id}/archive:
    put:
      operationId: archive_class
      parameters:
      - in: path
        name: class_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: preview
        schema:
          type: boolean
          default: false
        description: True returns the same response, and saves and sends nothing.
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimetableWrite'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: restore_class
      parameters:
      - in: path
        name: class_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: preview
        schema:
          type: boolean
          default: false
        description: True returns the same response, and saves and sends nothing.
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimetableWrite'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /classes/{class_id}/enrollable-students:
    get:
      operationId: list_enrollable_students
      parameters:
      - in: path
        name: class_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ClassStudent'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /classes/{class_id}/enrollments:
    post:
      operationId: enroll_students
      parameters:
      - in: path
        name: class_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: preview
        schema:
          type: boolean
          default: false
        description: True returns the same response, and saves and sends nothing.
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EnrollmentInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimetableWrite'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /classes/{class_id}/grades:
    post:
      operationId: publish_grades
      parameters:
      - in: path
        name: class_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PublishInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/GradeEntry'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /coming-up:
    get:
      operationId: list_agenda_days
      tags:
      - coming-up
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/AgendaDay'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /contacts/{contact_id}:
    put:
      operationId: update_contact
      parameters:
      - in: path
        name: contact_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ContactEdit'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: delete_contact
      parameters:
      - in: query
        name: base_version
        schema:
          type: string
          minLength: 1
        description: The `version` on which the edit is based. If it is outdated,
          the response is 409 `edit_conflict`.
        required: true
      - in: path
        name: contact_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /courses:
    get:
      operationId: list_courses
      tags:
      - courses
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/CourseSummary'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: create_course
      tags:
      - courses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewCourse'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Course'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /courses/{course_id}:
    get:
      operationId: get_course
      parameters:
      - in: path
        name: course_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - courses
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Course'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    put:
      operationId: update_course
      parameters:
      - in: path
        name: course_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - courses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CourseEdit'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Course'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /courses/{course_id}/archive:
    put:
      operationId: archive_course
      parameters:
      - in: path
        name: course_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - courses
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: restore_course
      parameters:
      - in: path
        name: course_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - courses
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /courses/{course_id}/unit-order:
    put:
      operationId: reorder_units
      parameters:
      - in: path
        name: course_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - courses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UnitOrder'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Course'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /courses/{course_id}/units:
    post:
      operationId: create_units
      parameters:
      - in: path
        name: course_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - courses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewUnitList'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Course'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /deletion-requests:
    get:
      operationId: list_deletion_requests
      tags:
      - deletion-requests
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/AdminDeletionRequest'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /deletion-requests/{request_id}/complete:
    post:
      operationId: complete_deletion_request
      parameters:
      - in: path
        name: request_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - deletion-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeletionConfirmation'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /deletion-requests/{request_id}/reject:
    post:
      operationId: reject_deletion_request
      parameters:
      - in: path
        name: request_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - deletion-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeletionRejection'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /enrollments/{enrollment_id}/change:
    post:
      operationId: change_enrollment
      parameters:
      - in: path
        name: enrollment_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: preview
        schema:
          type: boolean
          default: false
        description: True returns the same response, and saves and sends nothing.
      tags:
      - enrollments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EnrollmentChange'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimetableWrite'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /enrollments/{enrollment_id}/end:
    post:
      operationId: end_enrollment
      parameters:
      - in: path
        name: enrollment_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: preview
        schema:
          type: boolean
          default: false
        description: True returns the same response, and saves and sends nothing.
      tags:
      - enrollments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EnrollmentEnd'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimetableWrite'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: clear_enrollment_end
      parameters:
      - in: path
        name: enrollment_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: preview
        schema:
          type: boolean
          default: false
        description: True returns the same response, and saves and sends nothing.
      tags:
      - enrollments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimetableWrite'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /feedback/{feedback_id}/thanks:
    post:
      operationId: send_thanks
      parameters:
      - in: path
        name: feedback_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - feedback
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /files/{token}:
    get:
      operationId: download_attachment
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - files
      security:
      - {}
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /files/exports/{export_token}:
    get:
      operationId: download_child_archive
      description: Return the workbook with the photos and the code of the child's
        projects.
      parameters:
      - in: path
        name: export_token
        schema:
          type: string
        required: true
      tags:
      - files
      security:
      - {}
      responses:
        '200':
          content:
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /grade-entries:
    get:
      operationId: list_grade_entries
      parameters:
      - in: query
        name: class_id
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        schema:
          type: string
      - name: min_size
        in: query
        schema:
          type: integer
          minimum: 0
          maximum: 500
      - in: query
        name: student_id
        schema:
          type: string
          format: uuid
      tags:
      - grade-entries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedGradeHistoryEntryList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /grading:
    get:
      operationId: get_grading
      parameters:
      - in: query
        name: class_id
        schema:
          type: string
          format: uuid
      - in: query
        name: date
        schema:
          type: string
          format: date
      - in: query
        name: part
        schema:
          enum:
          - classes
          - sheet
          type: string
          x-spec-enum-id: 8767533f082e7a60
          minLength: 1
        description: Limits the response to this field, and leaves the other empty.
      tags:
      - grading
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Grading'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /guardian-invitations:
    get:
      operationId: list_guardian_invitations
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          default: ''
      - in: query
        name: group
        schema:
          enum:
          - not_delivered
          - not_invited
          - waiting
          - invited
          - joined
          type: string
          x-spec-enum-id: 4030375cb0cc3a46
          minLength: 1
      - in: query
        name: min_size
        schema:
          type: integer
          maximum: 500
          minimum: 0
          default: 0
      tags:
      - guardian-invitations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GuardianInvitationPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: invite_guardian_group
      tags:
      - guardian-invitations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GroupInvitationInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GroupInvitationResult'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /guardian-invitations/{invitation_id}:
    delete:
      operationId: revoke_guardian_invitation
      parameters:
      - in: path
        name: invitation_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - guardian-invitations
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /guardian-invitations/{invitation_id}/send:
    post:
      operationId: send_guardian_invitation
      parameters:
      - in: path
        name: invitation_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - guardian-invitations
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /guardian-links/{guardian_link_id}:
    delete:
      operationId: unlink_guardian
      parameters:
      - in: path
        name: guardian_link_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - guardian-links
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /health:
    get:
      operationId: get_liveness
      description: Respond without accessing any dependency.
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /health/database:
    get:
      operationId: get_health
      description: Succeed if the database responds. The app probes this route during
        an outage.
      tags:
      - health
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /inbox:
    get:
      operationId: get_inbox
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          default: ''
      - in: query
        name: min_size
        schema:
          type: integer
          maximum: 500
          minimum: 0
          default: 0
      - in: query
        name: type
        schema:
          enum:
          - alert
          - timetable
          - closure
          - makeup
          - special
          - general
          - term
          - material
          type: string
          x-spec-enum-id: 10e947b017e3e580
          minLength: 1
      tags:
      - inbox
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InboxPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /inbox/alerts/{alert_id}/read:
    post:
      operationId: mark_alert_read
      parameters:
      - in: path
        name: alert_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inbox
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /inbox/notices/{notice_id}/read:
    post:
      operationId: mark_notice_read
      parameters:
      - in: path
        name: notice_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inbox
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /inbox/read:
    post:
      operationId: mark_inbox_read
      tags:
      - inbox
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /invite-codes/{invite_code_id}:
    delete:
      operationId: revoke_invite_code
      parameters:
      - in: path
        name: invite_code_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invite-codes
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /invite-codes/redeem:
    post:
      operationId: redeem_invite_code
      tags:
      - invite-codes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteCodeRedemption'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LinkedChild'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /kiosk/arrive:
    post:
      operationId: record_kiosk_arrival
      description: Check the student in. In a state other than `expected`, nothing
        changes.
      tags:
      - kiosk
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TypedNumber'
        required: true
      security:
      - kioskTokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /kiosk/keypad:
    get:
      operationId: get_keypad
      tags:
      - kiosk
      security:
      - kioskTokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Keypad'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /kiosk/leave:
    post:
      operationId: record_kiosk_departure
      description: Check the student out. In a state other than `checked_in`, nothing
        changes.
      tags:
      - kiosk
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TypedNumber'
        required: true
      security:
      - kioskTokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /kiosk/lookup:
    post:
      operationId: look_up_number
      tags:
      - kiosk
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TypedNumber'
        required: true
      security:
      - kioskTokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /kiosks:
    get:
      operationId: list_kiosks
      tags:
      - kiosks
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Kiosk'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: create_kiosk
      description: Turn the calling device into a kiosk. This ends the caller's session.
      tags:
      - kiosks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/KioskInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/KioskToken'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /kiosks/{kiosk_id}:
    get:
      operationId: get_kiosk
      parameters:
      - in: path
        name: kiosk_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - kiosks
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Kiosk'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    put:
      operationId: rename_kiosk
      parameters:
      - in: path
        name: kiosk_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - kiosks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/KioskEdit'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Kiosk'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: revoke_kiosk
      parameters:
      - in: path
        name: kiosk_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - kiosks
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /kiosks/{kiosk_id}/pause:
    delete:
      operationId: resume_kiosk
      parameters:
      - in: path
        name: kiosk_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - kiosks
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /lessons/{lesson_id}/arrivals:
    post:
      operationId: record_arrivals
      parameters:
      - in: path
        name: lesson_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - lessons
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ArrivalBatchInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/AttendanceRecord'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /lessons/{lesson_id}/arrivals/undo:
    post:
      operationId: undo_arrivals
      parameters:
      - in: path
        name: lesson_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - lessons
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StudentBatchInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/AttendanceRecord'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /lessons/{lesson_id}/departures:
    post:
      operationId: record_departures
      parameters:
      - in: path
        name: lesson_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - lessons
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StudentBatchInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/AttendanceRecord'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /lessons/{lesson_id}/departures/undo:
    post:
      operationId: undo_departures
      parameters:
      - in: path
        name: lesson_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - lessons
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StudentBatchInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/AttendanceRecord'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /lessons/{lesson_id}/students/{student_id}/attendance:
    delete:
      operationId: delete_attendance
      parameters:
      - in: query
        name: base_version
        schema:
          type: string
          minLength: 1
        description: The `version` on which the edit is based. If it is outdated,
          the response is 409 `edit_conflict`.
        required: true
      - in: path
        name: lesson_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - lessons
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /lessons/{lesson_id}/students/{student_id}/excuse:
    post:
      operationId: excuse_absence
      parameters:
      - in: path
        name: lesson_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - lessons
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceRecord'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /lessons/{lesson_id}/students/{student_id}/makeup-waiver:
    put:
      operationId: waive_makeup
      parameters:
      - in: path
        name: lesson_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - lessons
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: delete_makeup_waiver
      parameters:
      - in: path
        name: lesson_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - lessons
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /lessons/{lesson_id}/students/{student_id}/missing-alert:
    post:
      operationId: send_missing_alert
      parameters:
      - in: path
        name: lesson_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - lessons
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /makeups:
    get:
      operationId: list_makeups
      description: List the lessons to make up from 60 days ago on, oldest first.
      tags:
      - makeups
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Makeup'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /me:
    get:
      operationId: get_account
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /me/deletion:
    post:
      operationId: delete_account
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeletionConfirmation'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /me/deletion-requests:
    get:
      operationId: list_own_deletion_requests
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/DeletionRequest'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: create_deletion_request
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeletionRequestInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionRequest'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /me/deletion-requests/{request_id}:
    delete:
      operationId: cancel_deletion_request
      parameters:
      - in: path
        name: request_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /me/display-name:
    put:
      operationId: update_display_name
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DisplayNameInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /me/email:
    put:
      operationId: change_email
      description: Request `code` for the new address with the purpose `email_change`.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailCodeVerification'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /me/language:
    put:
      operationId: update_language
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LanguageInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /me/notification-preferences:
    get:
      operationId: list_notification_preferences
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/NotificationPreference'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: set_notification_preference
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationPreference'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPreference'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /me/passkeys:
    get:
      operationId: list_passkeys
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Passkey'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: register_passkey
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasskeyInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Passkey'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /me/passkeys/{passkey_id}:
    delete:
      operationId: delete_passkey
      parameters:
      - in: path
        name: passkey_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /me/passkeys/offer:
    post:
      operationId: claim_passkey_offer
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PasskeyOffer'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /me/passkeys/options:
    post:
      operationId: create_passkey_registration_options
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PasskeyRegistrationOptions'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /me/phone-number:
    put:
      operationId: save_guardian_phone
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GuardianPhone'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GuardianPhone'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: delete_guardian_phone
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /me/push-device:
    put:
      operationId: register_push_device
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushDeviceInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: unregister_push_device
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /me/staff-invitations:
    get:
      operationId: list_received_invitations
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ReceivedInvitation'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /me/staff-invitations/{invitation_id}/accept:
    post:
      operationId: accept_staff_invitation
      parameters:
      - in: path
        name: invitation_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Academy'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /me/staff-invitations/{invitation_id}/decline:
    post:
      operationId: decline_staff_invitation
      parameters:
      - in: path
        name: invitation_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /meeting-slots:
    get:
      operationId: list_meeting_slots
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - in: query
        name: filter
        schema:
          enum:
          - upcoming
          - requested
          - open
          - past
          type: string
          x-spec-enum-id: 22aa17257084cdf2
          default: upcoming
          minLength: 1
      - name: min_size
        in: query
        schema:
          type: integer
          minimum: 0
          maximum: 500
      tags:
      - meeting-slots
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMeetingList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: offer_meeting_slots
      tags:
      - meeting-slots
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MeetingOffer'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfferedSlots'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /meeting-slots/{slot_id}:
    delete:
      operationId: remove_meeting_slot
      parameters:
      - in: path
        name: slot_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meeting-slots
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /meeting-slots/{slot_id}/cancel:
    post:
      operationId: cancel_meeting
      parameters:
      - in: path
        name: slot_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meeting-slots
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MeetingDecision'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Meeting'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /meeting-slots/{slot_id}/confirm:
    post:
      operationId: confirm_meeting
      parameters:
      - in: path
        name: slot_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meeting-slots
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MeetingDecision'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Meeting'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /meeting-slots/{slot_id}/request:
    post:
      operationId: request_meeting
      parameters:
      - in: path
        name: slot_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meeting-slots
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MeetingRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Meeting'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: cancel_own_meeting
      parameters:
      - in: path
        name: slot_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meeting-slots
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /messages/{message_id}:
    delete:
      operationId: remove_message
      parameters:
      - in: path
        name: message_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /notices:
    get:
      operationId: list_notices
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - name: min_size
        in: query
        schema:
          type: integer
          minimum: 0
          maximum: 500
      tags:
      - notices
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNoticeReadershipList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: create_notice
      parameters:
      - in: query
        name: preview
        schema:
          type: boolean
          default: false
        description: True returns the same response, and saves and sends nothing.
      tags:
      - notices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NoticeDraft'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedNotice'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /notices/{notice_id}:
    get:
      operationId: get_notice
      parameters:
      - in: path
        name: notice_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notices
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notice'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    put:
      operationId: update_notice
      parameters:
      - in: path
        name: notice_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: preview
        schema:
          type: boolean
          default: false
        description: True returns the same response, and saves and sends nothing.
      tags:
      - notices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NoticeEdit'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedNotice'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: delete_notice
      parameters:
      - in: path
        name: notice_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: preview
        schema:
          type: boolean
          default: false
        description: True returns the same response, and saves and sends nothing.
      tags:
      - notices
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimetableWrite'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /notices/{notice_id}/readership:
    get:
      operationId: get_notice_readership
      parameters:
      - in: path
        name: notice_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notices
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NoticeReadershipDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /paper-consents:
    post:
      operationId: add_paper_consents
      tags:
      - paper-consents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PaperConsentBatch'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /parent-requests:
    get:
      operationId: get_parent_requests
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          default: ''
      - in: query
        name: min_size
        schema:
          type: integer
          maximum: 500
          minimum: 0
          default: 0
      tags:
      - parent-requests
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ParentRequests'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /photos/{photo_id}:
    get:
      operationId: download_photo
      parameters:
      - in: path
        name: photo_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: delete_unattached_photo
      description: Delete an upload of the caller that belongs to no project.
      parameters:
      - in: path
        name: photo_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /photos/{photo_id}/thumbnail:
    get:
      operationId: download_thumbnail
      parameters:
      - in: path
        name: photo_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /photos/readable:
    post:
      operationId: filter_readable_photos
      description: Return those of `photo_ids` that the caller may read. The app deletes
        the others.
      tags:
      - photos
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhotoIdList'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoIdList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /projects/{project_id}:
    get:
      operationId: get_project
      parameters:
      - in: path
        name: project_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    put:
      operationId: update_project
      parameters:
      - in: path
        name: project_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProjectEdit'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: delete_project
      parameters:
      - in: path
        name: project_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /roster/import:
    post:
      operationId: import_roster
      tags:
      - roster
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/RosterImportInput'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RosterImportResult'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /roster/preview:
    post:
      operationId: preview_roster
      description: Report what an import of the same input would do. Nothing is stored.
      tags:
      - roster
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/RosterInput'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RosterPreview'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /roster/template:
    get:
      operationId: get_roster_template
      tags:
      - roster
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /staff:
    get:
      operationId: get_staff_directory
      tags:
      - staff
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffDirectory'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /staff-invitations:
    post:
      operationId: invite_staff_member
      tags:
      - staff-invitations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StaffInvitationInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffInvitation'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /staff-invitations/{invitation_id}:
    delete:
      operationId: revoke_staff_invitation
      parameters:
      - in: path
        name: invitation_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - staff-invitations
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /staff-invitations/{invitation_id}/resend:
    post:
      operationId: resend_staff_invitation
      parameters:
      - in: path
        name: invitation_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - staff-invitations
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /staff/{user_id}:
    patch:
      operationId: update_staff_member
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - staff
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StaffMemberInput'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffMember'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /students:
    get:
      operationId: list_students
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          default: ''
      - in: query
        name: filter
        schema:
          enum:
          - all
          - needs_attention
          - consent_missing
          - no_guardian
          - archived
          type: string
          x-spec-enum-id: c7678a37caab82c7
          default: all
          minLength: 1
      - in: query
        name: min_size
        schema:
          type: integer
          maximum: 500
          minimum: 0
          default: 0
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - students
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StudentPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: create_student
      tags:
      - students
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewStudent'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Student'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}:
    get:
      operationId: get_student_profile
      parameters:
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StudentProfile'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    put:
      operationId: update_student
      parameters:
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StudentEdit'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Student'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/absence-reports:
    get:
      operationId: get_absence_overview
      parameters:
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AbsenceOverview'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: create_absence_reports
      parameters:
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AbsenceReportInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/absence-reports/decline:
    post:
      operationId: decline_absence_reports
      parameters:
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LessonBatchInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/archive:
    put:
      operationId: archive_student
      parameters:
      - in: query
        name: preview
        schema:
          type: boolean
          default: false
        description: True returns the same response, and saves and sends nothing.
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimetableWrite'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: restore_student
      parameters:
      - in: query
        name: preview
        schema:
          type: boolean
          default: false
        description: True returns the same response, and saves and sends nothing.
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimetableWrite'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/attendance:
    get:
      operationId: get_attendance_month
      parameters:
      - in: query
        name: month
        schema:
          type: string
          pattern: ^\d{4}-\d{2}$
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceMonth'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/attendance/history:
    get:
      operationId: get_attendance_history
      parameters:
      - in: query
        name: month
        schema:
          type: string
          pattern: ^\d{4}-\d{2}$
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceHistory'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: save_attendance
      description: Enter or replace the student's attendance for one class and date.
      parameters:
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AttendanceInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceRecord'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/bookable-lessons:
    get:
      operationId: list_bookable_lessons
      description: List the lessons of 7 days that the student can join.
      parameters:
      - in: query
        name: start_date
        schema:
          type: string
          format: date
        required: true
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/BookableLesson'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/bookings:
    post:
      operationId: book_lesson
      parameters:
      - in: query
        name: preview
        schema:
          type: boolean
          default: false
        description: True returns the same response, and saves and sends nothing.
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookingInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingWrite'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/care-note:
    put:
      operationId: save_care_note
      parameters:
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CareNoteEdit'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CareNote'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/consent:
    post:
      operationId: grant_consent
      parameters:
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConsentInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: withdraw_consent
      parameters:
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/contacts:
    post:
      operationId: create_contact
      parameters:
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewContact'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/conversations/{parent_id}:
    get:
      operationId: get_conversation
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          default: ''
      - in: query
        name: draft_quote_id
        schema:
          type: string
          format: uuid
        description: The feedback or project that the caller's draft quotes.
      - in: query
        name: min_size
        schema:
          type: integer
          maximum: 500
          minimum: 0
          default: 0
      - in: path
        name: parent_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConversationPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/conversations/{parent_id}/dismissal:
    put:
      operationId: dismiss_conversation
      parameters:
      - in: path
        name: parent_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConversationPosition'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: undo_conversation_dismissal
      parameters:
      - in: path
        name: parent_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/conversations/{parent_id}/messages:
    post:
      operationId: send_message
      parameters:
      - in: path
        name: parent_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewMessage'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/conversations/{parent_id}/read:
    post:
      operationId: mark_conversation_read
      parameters:
      - in: path
        name: parent_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConversationPosition'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/courses/{course_id}/problems:
    get:
      operationId: list_solved_problems
      parameters:
      - in: path
        name: course_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/SolvedProblem'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/courses/{course_id}/progress:
    get:
      operationId: get_course_progress
      parameters:
      - in: path
        name: course_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CourseProgressDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/deletion:
    post:
      operationId: delete_student
      parameters:
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/excuses:
    post:
      operationId: excuse_lessons
      parameters:
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LessonBatchInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/excuses/undo:
    post:
      operationId: undo_excuses
      parameters:
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LessonBatchInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/export:
    get:
      operationId: export_child_data
      parameters:
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/export/link:
    get:
      operationId: get_child_archive_link
      description: The archive can exceed the app's memory, so a browser downloads
        it.
      parameters:
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignedLink'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/feedback:
    get:
      operationId: list_feedback
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - name: min_size
        in: query
        schema:
          type: integer
          minimum: 0
          maximum: 500
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFeedbackMessageList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/feedback/read:
    post:
      operationId: mark_feedback_read
      parameters:
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReadFeedback'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/guardian-invitations:
    post:
      operationId: invite_guardian
      parameters:
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GuardianInvitationInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/home:
    get:
      operationId: get_home
      parameters:
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Home'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/invite-codes:
    post:
      operationId: create_invite_code
      parameters:
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteCodeInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InviteCode'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/lessons:
    get:
      operationId: list_upcoming_lessons
      parameters:
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/AttendanceDay'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/meeting-alerts:
    get:
      operationId: list_meeting_alerts
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - name: min_size
        in: query
        schema:
          type: integer
          minimum: 0
          maximum: 500
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/meeting-slots:
    get:
      operationId: list_open_slots
      parameters:
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/MeetingSlot'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/meetings:
    get:
      operationId: get_student_meetings
      parameters:
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StudentMeetings'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/messages-tab:
    get:
      operationId: get_messages_tab
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          default: ''
      - in: query
        name: min_size
        schema:
          type: integer
          maximum: 500
          minimum: 0
          default: 0
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagesTab'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/monthly-report:
    get:
      operationId: get_monthly_report
      parameters:
      - in: query
        name: month
        schema:
          type: string
          pattern: ^\d{4}-\d{2}$
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MonthlyReport'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/number:
    post:
      operationId: replace_student_number
      parameters:
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StudentNumberReplacement'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StudentNumber'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/paper-consent:
    post:
      operationId: add_paper_consent
      parameters:
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PaperConsentInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: remove_paper_consent
      parameters:
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/photo-consent:
    put:
      operationId: answer_photo_consent
      parameters:
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhotoConsentInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Child'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/photos:
    post:
      operationId: upload_photo
      description: Store a photo. It is deleted after 24 hours unless a project is
        saved with its id.
      parameters:
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUpload'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Picture'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/projects:
    get:
      operationId: list_projects
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - name: min_size
        in: query
        schema:
          type: integer
          minimum: 0
          maximum: 500
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedProjectSummaryList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: create_project
      parameters:
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewProject'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/projects/form-options:
    get:
      operationId: get_project_form_options
      parameters:
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProjectFormOptions'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/results:
    get:
      operationId: list_results
      parameters:
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/CourseResults'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /students/{student_id}/units/{unit_id}:
    get:
      operationId: get_unit_detail
      parameters:
      - in: path
        name: student_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: unit_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - students
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnitDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /today:
    get:
      operationId: get_today
      tags:
      - today
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Today'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /today/unscheduled-students:
    get:
      operationId: search_unscheduled_students
      description: List the first 100 matching students who have no lesson today.
      parameters:
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
          minLength: 1
        required: true
      tags:
      - today
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/UnscheduledStudent'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /units/{unit_id}:
    put:
      operationId: update_unit
      parameters:
      - in: path
        name: unit_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - units
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UnitEdit'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CourseUnit'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /units/{unit_id}/archive:
    put:
      operationId: archive_unit
      parameters:
      - in: path
        name: unit_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - units
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: restore_unit
      parameters:
      - in: path
        name: unit_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - units
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /units/{unit_id}/problem-titles:
    get:
      operationId: list_problem_titles
      parameters:
      - in: path
        name: unit_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - units
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProblemTitles'
          description: ''
        default:
          $ref: '#/components/responses/Error'
components:
  schemas:
    AbsenceOverview:
      type: object
      properties:
        reports:
          type: array
          items:
            $ref: '#/components/schemas/ReportedAbsence'
        reportable_days:
          type: array
          items:
            $ref: '#/components/schemas/AttendanceDay'
      required:
      - reportable_days
      - reports
    AbsenceReportInput:
      type: object
      properties:
        lesson_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
          minItems: 1
        reason:
          type: string
          maxLength: 500
      required:
      - lesson_ids
      - reason
    Academy:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        timezone:
          type: string
          readOnly: true
        language:
          enum:
          - en
          - ko
          type: string
          x-spec-enum-id: 1737f457b78d59bb
        late_grace_min:
          type: integer
          readOnly: true
        phone_number:
          type: string
          readOnly: true
        message_hours_start:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          readOnly: true
        message_hours_end:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          readOnly: true
        version:
          type: string
          readOnly: true
      required:
      - id
      - language
      - late_grace_min
      - message_hours_end
      - message_hours_start
      - name
      - phone_number
      - timezone
      - version
    AcademyInput:
      type: object
      properties:
        name:
          type: string
          maxLength: 100
        timezone:
          type: string
        admin_name:
          type: string
          maxLength: 100
        phone_number:
          oneOf:
          - type: string
            maxLength: 30
            pattern: ^[+( ]*[0-9][0-9 ()./-]{2,}$
          - type: string
            maxLength: 0
      required:
      - admin_name
      - name
      - timezone
    AcademyMonth:
      type: object
      properties:
        month:
          type: string
          pattern: ^\d{4}-\d{2}$
        totals:
          $ref: '#/components/schemas/MonthTotals'
        backlog:
          $ref: '#/components/schemas/GradingBacklog'
      required:
      - backlog
      - month
      - totals
    AcademySettings:
      type: object
      properties:
        name:
          type: string
          maxLength: 100
        timezone:
          type: string
        late_grace_min:
          type: integer
          maximum: 120
          minimum: 0
        phone_number:
          oneOf:
          - type: string
            maxLength: 30
            pattern: ^[+( ]*[0-9][0-9 ()./-]{2,}$
          - type: string
            maxLength: 0
        language:
          enum:
          - en
          - ko
          type: string
          x-spec-enum-id: 1737f457b78d59bb
        message_hours_start:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        message_hours_end:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        base_version:
          type: string
          description: The `version` on which the edit is based. If it is outdated,
            the response is 409 `edit_conflict`.
      required:
      - base_version
      - late_grace_min
      - name
      - phone_number
      - timezone
    Account:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        display_name:
          type: string
        phone_number:
          type: string
          nullable: true
          description: Only a parent can have one.
        language:
          enum:
          - en
          - ko
          type: string
          x-spec-enum-id: 1737f457b78d59bb
        role:
          enum:
          - parent
          - teacher
          - admin
          - null
          type: string
          x-spec-enum-id: b94df973fa0e67fc
          nullable: true
        academy:
          allOf:
          - $ref: '#/components/schemas/Academy'
          nullable: true
        children:
          type: array
          items:
            $ref: '#/components/schemas/Child'
        student_numbers:
          type: object
          additionalProperties:
            type: string
          description: By child id. Omitted without consent.
        is_academy_creation_open:
          type: boolean
        needs_setup:
          type: boolean
          description: True for an admin without any student.
        deleted_student_count:
          type: integer
          description: 0 except for staff, whose app discards its cached screens when
            this changes.
        deleted_guardian_count:
          type: integer
          description: Like `deleted_student_count`.
        taught_student_ids:
          type: array
          items:
            type: string
            format: uuid
          description: Empty except for a teacher, who reads the conversations about
            these students.
        server_time:
          type: string
          format: date-time
          description: Has the academy's current UTC offset.
        unread_notice_count:
          type: integer
          description: Includes late and absent alerts.
        unread_message_counts:
          type: object
          additionalProperties:
            type: integer
          description: By child id. A count of 0 is omitted.
        unread_feedback_counts:
          type: object
          additionalProperties:
            type: integer
          description: By child id. A count of 0 is omitted.
      required:
      - academy
      - children
      - deleted_guardian_count
      - deleted_student_count
      - display_name
      - email
      - id
      - is_academy_creation_open
      - language
      - needs_setup
      - phone_number
      - role
      - server_time
      - student_numbers
      - taught_student_ids
      - unread_feedback_counts
      - unread_message_counts
      - unread_notice_count
    AdminDeletionRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        student_id:
          type: string
          format: uuid
          nullable: true
        status:
          enum:
          - pending
          - done
          - rejected
          type: string
          x-spec-enum-id: 4de70d44512559fe
        rejection_reason:
          type: string
        created_at:
          type: string
          format: date-time
        due_on:
          type: string
          format: date
        closed_at:
          type: string
          format: date-time
          nullable: true
        subject_name:
          type: string
          description: What the admin types. Blank after the deletion.
        subject_label:
          type: string
        requester_name:
          type: string
          nullable: true
        requester_email:
          type: string
          nullable: true
        days_left:
          type: integer
          readOnly: true
          description: Negative if overdue.
        guardian_links:
          type: array
          items:
            $ref: '#/components/schemas/AffectedGuardianLink'
          readOnly: true
          description: Links that Done removes.
      required:
      - closed_at
      - created_at
      - days_left
      - due_on
      - guardian_links
      - id
      - rejection_reason
      - requester_email
      - requester_name
      - status
      - student_id
      - subject_label
      - subject_name
    AdminOverview:
      type: object
      properties:
        course_count:
          type: integer
        class_count:
          type: integer
        staff_count:
          type: integer
        open_slot_count:
          type: integer
        meeting_request_count:
          type: integer
        setup:
          allOf:
          - $ref: '#/components/schemas/SetupProgress'
          nullable: true
          description: Null for a teacher.
        deletion_requests:
          allOf:
          - $ref: '#/components/schemas/DeletionSummary'
          nullable: true
          description: Null for a teacher.
        cutoff:
          allOf:
          - $ref: '#/components/schemas/CutoffStatus'
          nullable: true
          description: Null for a teacher.
      required:
      - class_count
      - course_count
      - cutoff
      - deletion_requests
      - meeting_request_count
      - open_slot_count
      - setup
      - staff_count
    AffectedGuardianLink:
      type: object
      properties:
        id:
          type: string
          format: uuid
        guardian_name:
          type: string
        guardian_email:
          type: string
        student_name:
          type: string
        relation:
          type: string
      required:
      - guardian_email
      - guardian_name
      - id
      - relation
      - student_name
    AgendaDay:
      type: object
      properties:
        date:
          type: string
          format: date
        notices:
          type: array
          items:
            $ref: '#/components/schemas/AgendaNotice'
        lessons:
          type: array
          items:
            $ref: '#/components/schemas/AgendaLesson'
        meetings:
          type: array
          items:
            $ref: '#/components/schemas/AgendaMeeting'
      required:
      - date
      - lessons
      - meetings
      - notices
    AgendaLesson:
      type: object
      properties:
        lesson_id:
          type: string
          format: uuid
        student_id:
          type: string
          format: uuid
        student_name:
          type: string
        class_name:
          type: string
        kind:
          enum:
          - regular
          - makeup
          - special
          type: string
          x-spec-enum-id: b743fa85307f2010
        booking_kind:
          enum:
          - moved
          - makeup
          - extra
          - null
          type: string
          x-spec-enum-id: dbc5be5f2ec99edf
          nullable: true
        starts_at:
          type: string
          format: date-time
        ends_at:
          type: string
          format: date-time
        status:
          enum:
          - scheduled
          - closed
          - excused
          - absence_reported
          type: string
          x-spec-enum-id: 268759fab2baaac9
      required:
      - booking_kind
      - class_name
      - ends_at
      - kind
      - lesson_id
      - starts_at
      - status
      - student_id
      - student_name
    AgendaMeeting:
      type: object
      description: A requested or confirmed meeting of the guardian.
      properties:
        id:
          type: string
          format: uuid
        teacher_id:
          type: string
          format: uuid
        teacher_name:
          type: string
        starts_at:
          type: string
          format: date-time
        ends_at:
          type: string
          format: date-time
        duration_min:
          type: integer
        status:
          enum:
          - open
          - requested
          - confirmed
          - cancelled
          type: string
          x-spec-enum-id: 5b5cbcda98b2574b
        has_started:
          type: boolean
        parent_can_cancel:
          type: boolean
        student_id:
          type: string
          format: uuid
        student_name:
          type: string
      required:
      - duration_min
      - ends_at
      - has_started
      - id
      - parent_can_cancel
      - starts_at
      - status
      - student_id
      - student_name
      - teacher_id
      - teacher_name
    AgendaNotice:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - closure
          - makeup
          - special
          - general
          - term
          - material
          type: string
          x-spec-enum-id: 99561865e2556f4d
        title:
          type: string
        class_name:
          type: string
          nullable: true
        end_date:
          type: string
          format: date
          nullable: true
      required:
      - class_name
      - end_date
      - id
      - title
      - type
    AmbiguousDate:
      type: object
      properties:
        text:
          type: string
        candidates:
          type: array
          items:
            $ref: '#/components/schemas/DateCandidate'
      required:
      - candidates
      - text
    ArrivalBatchInput:
      type: object
      properties:
        student_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
          minItems: 1
        were_on_time:
          type: boolean
          description: Records the students as present even after the grace period.
      required:
      - student_ids
      - were_on_time
    AssertionResponse:
      type: object
      properties:
        clientDataJSON:
          type: string
        authenticatorData:
          type: string
        signature:
          type: string
        userHandle:
          type: string
          nullable: true
      required:
      - authenticatorData
      - clientDataJSON
      - signature
    Attachment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        size:
          type: integer
          description: In bytes.
      required:
      - id
      - name
      - size
    AttachmentUpload:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 100
        file:
          type: string
          format: binary
      required:
      - file
      - id
      - name
    AttendanceClass:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
    AttendanceDay:
      type: object
      properties:
        lesson_id:
          type: string
          format: uuid
        class_id:
          type: string
          format: uuid
        class_name:
          type: string
        date:
          type: string
          format: date
        starts_at:
          type: string
          format: date-time
        ends_at:
          type: string
          format: date-time
        phase:
          enum:
          - upcoming
          - running
          - ended
          type: string
          x-spec-enum-id: 5a64533830149f7f
        is_cancelled:
          type: boolean
        status:
          enum:
          - present
          - late
          - absent
          - excused
          - null
          type: string
          x-spec-enum-id: 148276fc9a4f3932
          nullable: true
        arrived_at:
          type: string
          format: date-time
          nullable: true
        left_at:
          type: string
          format: date-time
          nullable: true
        is_kiosk_arrival:
          type: boolean
        is_kiosk_departure:
          type: boolean
        note:
          type: string
          nullable: true
        booking:
          allOf:
          - $ref: '#/components/schemas/Booking'
          nullable: true
          description: Adds the student to this lesson.
        move:
          allOf:
          - $ref: '#/components/schemas/Booking'
          nullable: true
          description: Moves the student to another lesson.
        is_movable:
          type: boolean
      required:
      - arrived_at
      - booking
      - class_id
      - class_name
      - date
      - ends_at
      - is_cancelled
      - is_kiosk_arrival
      - is_kiosk_departure
      - is_movable
      - left_at
      - lesson_id
      - move
      - note
      - phase
      - starts_at
      - status
    AttendanceHistory:
      type: object
      properties:
        student_name:
          type: string
        summary:
          $ref: '#/components/schemas/AttendanceSummary'
        entries:
          type: array
          items:
            $ref: '#/components/schemas/AttendanceHistoryEntry'
        classes:
          type: array
          items:
            $ref: '#/components/schemas/AttendanceClass'
      required:
      - classes
      - entries
      - student_name
      - summary
    AttendanceHistoryEntry:
      type: object
      properties:
        day:
          $ref: '#/components/schemas/AttendanceDay'
        changed_at:
          type: string
          format: date-time
          nullable: true
        changed_by_name:
          type: string
          nullable: true
        reported_reason:
          type: string
          nullable: true
        version:
          type: string
      required:
      - changed_at
      - changed_by_name
      - day
      - reported_reason
      - version
    AttendanceInput:
      type: object
      properties:
        class_id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        status:
          enum:
          - present
          - late
          - absent
          - excused
          - null
          type: string
          x-spec-enum-id: 148276fc9a4f3932
          nullable: true
          description: Null derives it from `arrival_time`.
        arrival_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        departure_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        note:
          type: string
          default: ''
          maxLength: 500
        base_version:
          type: string
          description: The `version` of the edited day. Without it, a day that already
            has a record gets 409 `already_recorded`.
      required:
      - class_id
      - date
      - status
    AttendanceMonth:
      type: object
      properties:
        month:
          type: string
          pattern: ^\d{4}-\d{2}$
        summary:
          $ref: '#/components/schemas/AttendanceSummary'
        trend:
          type: array
          items:
            $ref: '#/components/schemas/MonthlyRate'
        days:
          type: array
          items:
            $ref: '#/components/schemas/AttendanceDay'
        unexplained_lesson_ids:
          type: array
          items:
            type: string
            format: uuid
          description: The absences that still accept a reason.
        reported_days:
          type: array
          items:
            $ref: '#/components/schemas/AttendanceDay'
          description: The unfinished lessons whose report by the caller awaits an
            answer.
      required:
      - days
      - month
      - reported_days
      - summary
      - trend
      - unexplained_lesson_ids
    AttendanceRate:
      type: object
      properties:
        attended_count:
          type: integer
        expected_count:
          type: integer
        rate:
          type: integer
          nullable: true
      required:
      - attended_count
      - expected_count
      - rate
    AttendanceRecord:
      type: object
      description: Also the payload of `attendance.changed`. `status` is null if nothing
        is recorded.
      properties:
        student_id:
          type: string
          format: uuid
        lesson_id:
          type: string
          format: uuid
        status:
          enum:
          - present
          - late
          - absent
          - excused
          - null
          type: string
          x-spec-enum-id: 148276fc9a4f3932
          nullable: true
        arrived_at:
          type: string
          format: date-time
          nullable: true
        left_at:
          type: string
          format: date-time
          nullable: true
      required:
      - arrived_at
      - left_at
      - lesson_id
      - status
      - student_id
    AttendanceSummary:
      type: object
      properties:
        present_count:
          type: integer
        late_count:
          type: integer
        absent_count:
          type: integer
        excused_count:
          type: integer
        attended_count:
          type: integer
        expected_count:
          type: integer
        rate:
          type: integer
          nullable: true
      required:
      - absent_count
      - attended_count
      - excused_count
      - expected_count
      - late_count
      - present_count
      - rate
    AttestationResponse:
      type: object
      properties:
        clientDataJSON:
          type: string
        attestationObject:
          type: string
      required:
      - attestationObject
      - clientDataJSON
    BookableLesson:
      type: object
      properties:
        id:
          type: string
          format: uuid
        class_name:
          type: string
        starts_at:
          type: string
          format: date-time
        ends_at:
          type: string
          format: date-time
        expected_count:
          type: integer
      required:
      - class_name
      - ends_at
      - expected_count
      - id
      - starts_at
    Booking:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - moved
          - makeup
          - extra
          type: string
          x-spec-enum-id: dbc5be5f2ec99edf
        starts_at:
          type: string
          format: date-time
        original_date:
          type: string
          format: date
          nullable: true
      required:
      - id
      - kind
      - original_date
      - starts_at
    BookingInput:
      type: object
      properties:
        kind:
          enum:
          - moved
          - makeup
          - extra
          type: string
          x-spec-enum-id: dbc5be5f2ec99edf
        lesson_id:
          type: string
          format: uuid
        original_lesson_id:
          type: string
          format: uuid
          nullable: true
          description: The lesson that is moved or made up.
      required:
      - kind
      - lesson_id
    BookingWrite:
      type: object
      properties:
        timetable_change:
          $ref: '#/components/schemas/TimetableChange'
        booking:
          $ref: '#/components/schemas/Booking'
      required:
      - booking
      - timetable_change
    CareNote:
      type: object
      properties:
        text:
          type: string
          description: Blank if the student has no note.
        version:
          type: string
      required:
      - text
      - version
    CareNoteEdit:
      type: object
      properties:
        text:
          type: string
          description: Blank deletes the note.
          maxLength: 500
        base_version:
          type: string
          description: The `version` on which the edit is based. If it is outdated,
            the response is 409 `edit_conflict`.
      required:
      - base_version
      - text
    Certificate:
      type: object
      properties:
        unit_count:
          type: integer
          description: The course may have gained units since.
        completed_on:
          type: string
          format: date
      required:
      - completed_on
      - unit_count
    CheckInInput:
      type: object
      properties:
        student_id:
          type: string
          format: uuid
        lesson_id:
          type: string
          format: uuid
          description: Defaults to the student's own lesson of today.
      required:
      - student_id
    Child:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        age:
          type: integer
          nullable: true
        consent_status:
          enum:
          - pending
          - active
          - withdrawn
          type: string
          x-spec-enum-id: 60cf0f6471307178
        photo_consent_status:
          enum:
          - unasked
          - undecided
          - agreed
          - refused
          - withdrawn
          type: string
          x-spec-enum-id: a226b2247203d472
        requires_consent:
          type: boolean
          description: True if, at this age, staff may record only with some guardian's
            consent.
        has_paper_consent:
          type: boolean
      required:
      - age
      - consent_status
      - has_paper_consent
      - id
      - name
      - photo_consent_status
      - requires_consent
    ClassDetail:
      type: object
      properties:
        course_class:
          $ref: '#/components/schemas/CourseClass'
        next_lesson_starts_at:
          type: string
          format: date-time
          nullable: true
        enrollments:
          type: array
          items:
            $ref: '#/components/schemas/ClassEnrollment'
      required:
      - course_class
      - enrollments
      - next_lesson_starts_at
    ClassEdit:
      type: object
      properties:
        name:
          type: string
          maxLength: 100
        teacher_id:
          type: string
          format: uuid
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          description: Monday is 1.
          maxItems: 7
        start_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        end_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        first_date:
          type: string
          format: date
          nullable: true
        last_date:
          type: string
          format: date
          nullable: true
        base_version:
          type: string
          description: The `version` on which the edit is based. If it is outdated,
            the response is 409 `edit_conflict`.
        effective_date:
          type: string
          format: date
          nullable: true
          description: The first date of these days and times. Null is today.
      required:
      - base_version
      - end_time
      - name
      - start_time
      - teacher_id
      - weekdays
    ClassEnrollment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        student:
          $ref: '#/components/schemas/ClassStudent'
        course_title:
          type: string
        own_weekdays:
          type: array
          items:
            type: integer
          nullable: true
          description: Null is every day on which the class meets.
        started_at:
          type: string
          format: date
        ended_at:
          type: string
          format: date
          nullable: true
      required:
      - course_title
      - ended_at
      - id
      - own_weekdays
      - started_at
      - student
    ClassStudent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        school_level:
          enum:
          - elementary
          - middle
          type: string
          x-spec-enum-id: 52d6cf65caa3f01b
        birth_date:
          type: string
          format: date
          nullable: true
      required:
      - birth_date
      - id
      - name
      - school_level
    ClassTeacher:
      type: object
      properties:
        id:
          type: string
          format: uuid
        display_name:
          type: string
        is_active:
          type: boolean
      required:
      - display_name
      - id
      - is_active
    CodeToken:
      type: object
      properties:
        kind:
          enum:
          - plain
          - keyword
          - name
          - string
          - number
          - comment
          type: string
          x-spec-enum-id: 062bc76b12ae2cda
        text:
          type: string
      required:
      - kind
      - text
    ConsentInput:
      type: object
      properties:
        guardian_name:
          type: string
          maxLength: 100
        text_version:
          type: integer
          maximum: 3
          minimum: 1
        text_language:
          enum:
          - en
          - ko
          type: string
          x-spec-enum-id: 1737f457b78d59bb
          default: en
        photo_consent:
          $ref: '#/components/schemas/PhotoConsentInput'
      required:
      - guardian_name
      - text_version
    Contact:
      type: object
      properties:
        name:
          type: string
        relation:
          type: string
        phone_number:
          type: string
        id:
          type: string
          format: uuid
        version:
          type: string
      required:
      - id
      - name
      - phone_number
      - relation
      - version
    ContactEdit:
      type: object
      properties:
        name:
          type: string
          maxLength: 100
        relation:
          type: string
          maxLength: 100
        phone_number:
          type: string
        base_version:
          type: string
          description: The `version` on which the edit is based. If it is outdated,
            the response is 409 `edit_conflict`.
      required:
      - base_version
      - name
      - phone_number
      - relation
    ContactEntry:
      type: object
      properties:
        name:
          type: string
        relation:
          type: string
        phone_number:
          type: string
        call_url:
          type: string
          nullable: true
          readOnly: true
          description: Null if the number is unreadable.
        has_app:
          type: boolean
          description: The number or the name is that of a guardian whose consent
            is active.
        contact:
          allOf:
          - $ref: '#/components/schemas/Contact'
          nullable: true
          description: What staff entered. Null if only a guardian gave the number.
      required:
      - call_url
      - contact
      - has_app
      - name
      - phone_number
      - relation
    ContactValues:
      type: object
      properties:
        name:
          type: string
        relation:
          type: string
        phone_number:
          type: string
      required:
      - name
      - phone_number
      - relation
    ConversationPage:
      type: object
      properties:
        student_id:
          type: string
          format: uuid
        student_name:
          type: string
        parent_id:
          type: string
          format: uuid
        parent_name:
          type: string
        last_number:
          type: integer
          description: The 1-based index of the latest message.
        is_unanswered:
          type: boolean
        unread_count:
          type: integer
          description: The staff share one count.
        has_teacher:
          type: boolean
          description: False if only admins read for the academy.
        is_parent_reader:
          type: boolean
          description: False without the guardian's link and consent. Nobody can send
            then.
        next_opening_at:
          type: string
          format: date-time
          nullable: true
          description: When the message hours next start. Null during them.
        draft_quote_text:
          type: string
          nullable: true
          description: The current text of `draft_quote_id`. Null if it was deleted.
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
          description: Newest first.
        next_cursor:
          type: string
          nullable: true
      required:
      - draft_quote_text
      - has_teacher
      - is_parent_reader
      - is_unanswered
      - last_number
      - next_cursor
      - next_opening_at
      - parent_id
      - parent_name
      - results
      - student_id
      - student_name
      - unread_count
    ConversationPosition:
      type: object
      properties:
        last_number:
          type: integer
          minimum: 1
          description: The `last_number` that the caller saw. Later messages are exempt.
      required:
      - last_number
    ConversationSummary:
      type: object
      properties:
        student_id:
          type: string
          format: uuid
        student_name:
          type: string
        parent_id:
          type: string
          format: uuid
        parent_name:
          type: string
        last_number:
          type: integer
          description: The 1-based index of the latest message.
        is_unanswered:
          type: boolean
        unread_count:
          type: integer
          description: The staff share one count.
        id:
          type: string
          format: uuid
        is_dismissed:
          type: boolean
          description: Staff marked it as needing no answer.
        last_message:
          allOf:
          - $ref: '#/components/schemas/MessagePreview'
          nullable: true
          description: Null if every message was removed.
      required:
      - id
      - is_dismissed
      - is_unanswered
      - last_message
      - last_number
      - parent_id
      - parent_name
      - student_id
      - student_name
      - unread_count
    Course:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        track:
          enum:
          - kids_it
          - python_intro
          - python_adv
          - cpp_algo
          - olympiad
          - web
          type: string
          x-spec-enum-id: ca3df49767dbb718
        ordered:
          type: boolean
        archived:
          type: boolean
        units:
          type: array
          items:
            $ref: '#/components/schemas/CourseUnit'
          description: In `seq` order, including archived units.
        version:
          type: string
        unit_order_version:
          type: string
      required:
      - archived
      - id
      - ordered
      - title
      - track
      - unit_order_version
      - units
      - version
    CourseClass:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        course_id:
          type: string
          format: uuid
        course_title:
          type: string
        track:
          enum:
          - kids_it
          - python_intro
          - python_adv
          - cpp_algo
          - olympiad
          - web
          type: string
          x-spec-enum-id: ca3df49767dbb718
        teacher:
          allOf:
          - $ref: '#/components/schemas/ClassTeacher'
          nullable: true
        weekdays:
          type: array
          items:
            type: integer
          description: Monday is 1.
        start_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        end_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        ending_schedule:
          allOf:
          - $ref: '#/components/schemas/EndingSchedule'
          nullable: true
          readOnly: true
        first_date:
          type: string
          format: date
          nullable: true
        last_date:
          type: string
          format: date
          nullable: true
        archived:
          type: boolean
        student_count:
          type: integer
        version:
          type: string
      required:
      - archived
      - course_id
      - course_title
      - end_time
      - ending_schedule
      - first_date
      - id
      - last_date
      - name
      - start_time
      - student_count
      - teacher
      - track
      - version
      - weekdays
    CourseEdit:
      type: object
      properties:
        title:
          type: string
          maxLength: 100
        track:
          enum:
          - kids_it
          - python_intro
          - python_adv
          - cpp_algo
          - olympiad
          - web
          type: string
          x-spec-enum-id: ca3df49767dbb718
        ordered:
          type: boolean
        base_version:
          type: string
          description: The `version` on which the edit is based. If it is outdated,
            the response is 409 `edit_conflict`.
      required:
      - base_version
      - ordered
      - title
      - track
    CourseProgress:
      type: object
      properties:
        unit_count:
          type: integer
        percent:
          type: integer
          nullable: true
        completed_units:
          type: array
          items:
            $ref: '#/components/schemas/UnitLabel'
        in_progress_units:
          type: array
          items:
            $ref: '#/components/schemas/UnitLabel'
        next_unit:
          allOf:
          - $ref: '#/components/schemas/UnitLabel'
          nullable: true
      required:
      - completed_units
      - in_progress_units
      - next_unit
      - percent
      - unit_count
    CourseProgressDetail:
      type: object
      properties:
        student_name:
          type: string
        course_title:
          type: string
        is_enrolled:
          type: boolean
          description: False once all enrollments have ended.
        progress:
          $ref: '#/components/schemas/CourseProgress'
        current_unit_id:
          type: string
          format: uuid
          nullable: true
          description: The last unit if all are completed. Null without units.
        steps:
          type: array
          items:
            $ref: '#/components/schemas/CourseStep'
          description: The unarchived units in order.
        projects:
          type: array
          items:
            $ref: '#/components/schemas/ProjectSummary'
          description: Newest first.
        solved_count:
          type: integer
        average_score:
          type: integer
          nullable: true
        certificate:
          allOf:
          - $ref: '#/components/schemas/Certificate'
          nullable: true
      required:
      - average_score
      - certificate
      - course_title
      - current_unit_id
      - is_enrolled
      - progress
      - projects
      - solved_count
      - steps
      - student_name
    CourseResults:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        solved_count:
          type: integer
        accuracy:
          type: integer
          nullable: true
        average_score:
          type: integer
          nullable: true
        unit_results:
          type: array
          items:
            $ref: '#/components/schemas/UnitResult'
        recent_problems:
          type: array
          items:
            $ref: '#/components/schemas/SolvedProblem'
      required:
      - accuracy
      - average_score
      - id
      - recent_problems
      - solved_count
      - title
      - unit_results
    CourseStep:
      type: object
      properties:
        unit:
          $ref: '#/components/schemas/UnitLabel'
        status:
          enum:
          - not_started
          - in_progress
          - completed
          type: string
          x-spec-enum-id: e88fe6c42272dbe3
        reached_on:
          type: string
          format: date
          nullable: true
          description: The date of `status`.
        score:
          type: integer
          nullable: true
      required:
      - reached_on
      - score
      - status
      - unit
    CourseSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        track:
          enum:
          - kids_it
          - python_intro
          - python_adv
          - cpp_algo
          - olympiad
          - web
          type: string
          x-spec-enum-id: ca3df49767dbb718
        ordered:
          type: boolean
        archived:
          type: boolean
        unit_count:
          type: integer
        class_count:
          type: integer
      required:
      - archived
      - class_count
      - id
      - ordered
      - title
      - track
      - unit_count
    CourseUnit:
      type: object
      properties:
        id:
          type: string
          format: uuid
        seq:
          type: integer
        title:
          type: string
        material_url:
          type: string
          nullable: true
        archived:
          type: boolean
        version:
          type: string
      required:
      - archived
      - id
      - material_url
      - seq
      - title
      - version
    CurrentStatus:
      type: object
      properties:
        today:
          allOf:
          - $ref: '#/components/schemas/AttendanceDay'
          nullable: true
        next_lesson:
          allOf:
          - $ref: '#/components/schemas/AttendanceDay'
          nullable: true
      required:
      - next_lesson
      - today
    CutoffStatus:
      type: object
      properties:
        last_run_at:
          type: string
          format: date-time
          nullable: true
        is_running:
          type: boolean
          description: False after 2 minutes without a run.
        absent_today_count:
          type: integer
      required:
      - absent_today_count
      - is_running
      - last_run_at
    DateCandidate:
      type: object
      properties:
        order:
          enum:
          - day_first
          - month_first
          - year_first
          type: string
          x-spec-enum-id: 377d40fe4525294c
        date:
          type: string
          format: date
      required:
      - date
      - order
    DeletionConfirmation:
      type: object
      properties:
        confirmation:
          type: string
          maxLength: 500
      required:
      - confirmation
    DeletionRejection:
      type: object
      properties:
        reason:
          type: string
          maxLength: 500
      required:
      - reason
    DeletionRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        student_id:
          type: string
          format: uuid
          nullable: true
        status:
          enum:
          - pending
          - done
          - rejected
          type: string
          x-spec-enum-id: 4de70d44512559fe
        rejection_reason:
          type: string
        created_at:
          type: string
          format: date-time
        due_on:
          type: string
          format: date
        closed_at:
          type: string
          format: date-time
          nullable: true
      required:
      - closed_at
      - created_at
      - due_on
      - id
      - rejection_reason
      - status
      - student_id
    DeletionRequestInput:
      type: object
      properties:
        confirmation:
          type: string
          maxLength: 500
        student_id:
          type: string
          format: uuid
          nullable: true
          description: Null for the own account.
      required:
      - confirmation
      - student_id
    DeletionSummary:
      type: object
      properties:
        pending_count:
          type: integer
        days_left:
          type: integer
          nullable: true
          description: Of the oldest request.
      required:
      - days_left
      - pending_count
    DisplayNameInput:
      type: object
      properties:
        display_name:
          type: string
          maxLength: 100
      required:
      - display_name
    DueHomework:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
        due_on:
          type: string
          format: date
          nullable: true
          description: The date of the student's next lesson, if there is one.
      required:
      - due_on
      - id
      - text
    EmailCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        purpose:
          enum:
          - sign_in
          - email_change
          type: string
          x-spec-enum-id: 4196070ff442e140
          default: sign_in
      required:
      - email
    EmailCodeVerification:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        code:
          type: string
          maxLength: 32
      required:
      - code
      - email
    EndingSchedule:
      type: object
      description: The days and times that apply until `last_date`, before those of
        the class do.
      properties:
        last_date:
          type: string
          format: date
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          description: Monday is 1.
          maxItems: 7
        start_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        end_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      required:
      - end_time
      - last_date
      - start_time
      - weekdays
    EnrolledCourse:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        progress:
          $ref: '#/components/schemas/CourseProgress'
        starts_on:
          type: string
          format: date
          nullable: true
          description: Null for a current course.
        slots:
          type: array
          items:
            $ref: '#/components/schemas/WeeklySlot'
      required:
      - id
      - progress
      - slots
      - starts_on
      - title
    EnrollmentChange:
      type: object
      description: Both fields default to those of the class.
      properties:
        course_id:
          type: string
          format: uuid
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          description: Monday is 1.
          maxItems: 7
        class_id:
          type: string
          format: uuid
        started_at:
          type: string
          format: date
          description: The first day on which the change applies.
      required:
      - class_id
      - started_at
    EnrollmentEnd:
      type: object
      properties:
        last_date:
          type: string
          format: date
          description: Without it, the student leaves now.
    EnrollmentInput:
      type: object
      description: Both fields default to those of the class.
      properties:
        course_id:
          type: string
          format: uuid
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          description: Monday is 1.
          maxItems: 7
        student_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        started_at:
          type: string
          format: date
          description: Defaults to today.
      required:
      - student_ids
    FeedbackEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        teacher_name:
          type: string
          nullable: true
          description: Null after the teacher's account is deleted.
        class_date:
          type: string
          format: date
        comment:
          type: string
        attitude:
          type: integer
          nullable: true
        strengths:
          type: string
        improvements:
          type: string
        is_edited:
          type: boolean
      required:
      - attitude
      - class_date
      - comment
      - id
      - improvements
      - is_edited
      - strengths
      - teacher_name
    FeedbackGap:
      type: object
      description: The attended lessons since the last feedback. `class_id` and `date`
        are the latest one's.
      properties:
        lesson_count:
          type: integer
        class_id:
          type: string
          format: uuid
        date:
          type: string
          format: date
      required:
      - class_id
      - date
      - lesson_count
    FeedbackMessage:
      type: object
      properties:
        id:
          type: string
          format: uuid
        teacher_name:
          type: string
          nullable: true
          description: Null after the teacher's account is deleted.
        class_date:
          type: string
          format: date
        comment:
          type: string
        attitude:
          type: integer
          nullable: true
        strengths:
          type: string
        improvements:
          type: string
        is_edited:
          type: boolean
        is_read:
          type: boolean
        is_thanked:
          type: boolean
      required:
      - attitude
      - class_date
      - comment
      - id
      - improvements
      - is_edited
      - is_read
      - is_thanked
      - strengths
      - teacher_name
    FinishedCourse:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        progress:
          $ref: '#/components/schemas/CourseProgress'
        ended_on:
          type: string
          format: date
        certificate:
          allOf:
          - $ref: '#/components/schemas/Certificate'
          nullable: true
      required:
      - certificate
      - ended_on
      - id
      - progress
      - title
    GradeEntry:
      type: object
      description: Also the payload of `progress.updated`.
      properties:
        id:
          type: string
          format: uuid
        student_id:
          type: string
          format: uuid
        class_id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        revision:
          type: string
          format: uuid
        publish_id:
          type: string
          format: uuid
        updated_by_name:
          type: string
          nullable: true
        updated_at:
          type: string
          format: date-time
        minutes:
          type: integer
          nullable: true
        xp:
          type: integer
          nullable: true
        is_xp_typed:
          type: boolean
        unit_id:
          type: string
          format: uuid
          nullable: true
          description: The unit of `minutes`.
        units:
          type: array
          items:
            $ref: '#/components/schemas/UnitGrades'
          readOnly: true
        feedback:
          allOf:
          - $ref: '#/components/schemas/GradeFeedback'
          nullable: true
        homework:
          type: string
          nullable: true
        done_homework_ids:
          type: array
          items:
            type: string
          readOnly: true
        shared_fields:
          type: array
          items:
            enum:
            - unit
            - status
            - minutes
            - comment
            - attitude
            - homework
            type: string
            x-spec-enum-id: b9d17cf5536db4bf
      required:
      - class_id
      - date
      - done_homework_ids
      - feedback
      - homework
      - id
      - is_xp_typed
      - minutes
      - publish_id
      - revision
      - shared_fields
      - student_id
      - unit_id
      - units
      - updated_at
      - updated_by_name
      - xp
    GradeEntryInput:
      type: object
      description: Replaces the student's entry. An input without any value leaves
        the student out.
      properties:
        student_id:
          type: string
          format: uuid
        base_revision:
          type: string
          format: uuid
          nullable: true
          description: The student's `revision` on the sheet.
        minutes:
          type: integer
          maximum: 600
          minimum: 0
          nullable: true
        xp:
          type: integer
          maximum: 99999
          minimum: 0
          nullable: true
          description: If null, it is calculated.
        units:
          type: array
          items:
            $ref: '#/components/schemas/UnitGradesInput'
          description: The student spent `minutes` on the first unit, which may have
            no results.
        feedback:
          allOf:
          - $ref: '#/components/schemas/GradeFeedbackInput'
          nullable: true
        homework:
          type: string
          default: ''
          maxLength: 500
        done_homework_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        shared_fields:
          type: array
          items:
            enum:
            - unit
            - status
            - minutes
            - comment
            - attitude
            - homework
            type: string
            x-spec-enum-id: b9d17cf5536db4bf
          description: The values that were taken from the sheet's shared values.
          maxItems: 6
      required:
      - student_id
    GradeFeedback:
      type: object
      description: Also the payload of `feedback.created`.
      properties:
        id:
          type: string
          format: uuid
        student_id:
          type: string
          format: uuid
        class_date:
          type: string
          format: date
        comment:
          type: string
        attitude:
          type: integer
          nullable: true
        strengths:
          type: string
        improvements:
          type: string
      required:
      - attitude
      - class_date
      - comment
      - id
      - improvements
      - strengths
      - student_id
    GradeFeedbackInput:
      type: object
      properties:
        comment:
          type: string
          maxLength: 2000
        attitude:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        strengths:
          type: string
          default: ''
          maxLength: 2000
        improvements:
          type: string
          default: ''
          maxLength: 2000
      required:
      - comment
    GradeHistoryEntry:
      type: object
      description: An entry with the names and receipts that staff see in its history.
      properties:
        id:
          type: string
          format: uuid
        student_id:
          type: string
          format: uuid
        class_id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        revision:
          type: string
          format: uuid
        publish_id:
          type: string
          format: uuid
        updated_by_name:
          type: string
          nullable: true
        updated_at:
          type: string
          format: date-time
        minutes:
          type: integer
          nullable: true
        xp:
          type: integer
          nullable: true
        is_xp_typed:
          type: boolean
        unit_id:
          type: string
          format: uuid
          nullable: true
          description: The unit of `minutes`.
        units:
          type: array
          items:
            $ref: '#/components/schemas/UnitGrades'
          readOnly: true
        feedback:
          allOf:
          - $ref: '#/components/schemas/GradeFeedback'
          nullable: true
        homework:
          type: string
          nullable: true
        done_homework_ids:
          type: array
          items:
            type: string
          readOnly: true
        shared_fields:
          type: array
          items:
            enum:
            - unit
            - status
            - minutes
            - comment
            - attitude
            - homework
            type: string
            x-spec-enum-id: b9d17cf5536db4bf
        student_name:
          type: string
        class_name:
          type: string
        graded_units:
          type: array
          items:
            $ref: '#/components/schemas/UnitLabel'
          readOnly: true
        is_feedback_read:
          type: boolean
        is_feedback_thanked:
          type: boolean
      required:
      - class_id
      - class_name
      - date
      - done_homework_ids
      - feedback
      - graded_units
      - homework
      - id
      - is_feedback_read
      - is_feedback_thanked
      - is_xp_typed
      - minutes
      - publish_id
      - revision
      - shared_fields
      - student_id
      - student_name
      - unit_id
      - units
      - updated_at
      - updated_by_name
      - xp
    Grading:
      type: object
      properties:
        classes:
          type: array
          items:
            $ref: '#/components/schemas/GradingClass'
        sheet:
          allOf:
          - $ref: '#/components/schemas/GradingSheet'
          nullable: true
      required:
      - classes
      - sheet
    GradingBacklog:
      type: object
      description: The number of ungraded lessons in a month.
      properties:
        lesson_count:
          type: integer
        teachers:
          type: array
          items:
            $ref: '#/components/schemas/TeacherBacklog'
      required:
      - lesson_count
      - teachers
    GradingClass:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        teacher_name:
          type: string
          nullable: true
        lesson_starts_at:
          type: string
          format: date-time
          nullable: true
          description: The start of today's lesson, or else of the latest earlier
            one.
      required:
      - id
      - lesson_starts_at
      - name
      - teacher_name
    GradingSheet:
      type: object
      properties:
        class_id:
          type: string
          format: uuid
        class_name:
          type: string
        date:
          type: string
          format: date
        lesson_minutes:
          type: integer
          nullable: true
        units:
          type: array
          items:
            $ref: '#/components/schemas/GradingUnit'
        suggested_unit_id:
          type: string
          format: uuid
          nullable: true
        shared:
          allOf:
          - $ref: '#/components/schemas/SharedGrades'
          nullable: true
        shared_version:
          type: string
        students:
          type: array
          items:
            $ref: '#/components/schemas/GradingStudent'
        recent_phrases:
          $ref: '#/components/schemas/RecentPhrases'
      required:
      - class_id
      - class_name
      - date
      - lesson_minutes
      - recent_phrases
      - shared
      - shared_version
      - students
      - suggested_unit_id
      - units
    GradingStudent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        course_id:
          type: string
          format: uuid
        is_on_roster:
          type: boolean
          description: False for a student of the class who does not come on the sheet's
            date.
        attendance_status:
          enum:
          - present
          - late
          - absent
          - excused
          - null
          type: string
          x-spec-enum-id: 148276fc9a4f3932
          nullable: true
        is_recording_allowed:
          type: boolean
        is_included:
          type: boolean
        prior_statuses:
          type: object
          additionalProperties:
            enum:
            - not_started
            - in_progress
            - completed
            type: string
            x-spec-enum-id: e88fe6c42272dbe3
          description: Status by unit id on the sheet's date, without `entry`.
        current_unit_id:
          type: string
          format: uuid
          nullable: true
        last_comment:
          type: string
          nullable: true
        previous_homework:
          type: array
          items:
            $ref: '#/components/schemas/PreviousHomework'
        entry:
          allOf:
          - $ref: '#/components/schemas/GradeEntry'
          nullable: true
        is_left_out:
          type: boolean
        revision:
          type: string
          format: uuid
          nullable: true
          description: Changes when the student is graded or left out.
      required:
      - attendance_status
      - course_id
      - current_unit_id
      - entry
      - id
      - is_included
      - is_left_out
      - is_on_roster
      - is_recording_allowed
      - last_comment
      - name
      - previous_homework
      - prior_statuses
      - revision
    GradingUnit:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: integer
          nullable: true
          description: Null if the unit is archived or its course is unordered.
        title:
          type: string
        course_id:
          type: string
          format: uuid
        course_title:
          type: string
      required:
      - course_id
      - course_title
      - id
      - number
      - title
    GroupInvitationInput:
      type: object
      properties:
        group:
          enum:
          - not_delivered
          - not_invited
          - invited
          type: string
          x-spec-enum-id: a263703f26cbb988
        invitation_ids:
          type: array
          items:
            type: string
            format: uuid
          description: Limits the action to these invitations of `group`.
      required:
      - group
    GroupInvitationResult:
      type: object
      properties:
        guardian_count:
          type: integer
        over_limit_count:
          type: integer
          description: Those whom the daily limit delays.
      required:
      - guardian_count
      - over_limit_count
    GuardianCounts:
      type: object
      description: The number of distinct addresses in each group.
      properties:
        not_delivered:
          type: integer
        not_invited:
          type: integer
        waiting:
          type: integer
        invited:
          type: integer
        joined:
          type: integer
      required:
      - invited
      - joined
      - not_delivered
      - not_invited
      - waiting
    GuardianInvitation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        student_id:
          type: string
          format: uuid
        student_name:
          type: string
        email:
          type: string
        status:
          enum:
          - not_invited
          - waiting
          - sending
          - invited
          - expired
          - undeliverable
          - joined
          - consented
          type: string
          x-spec-enum-id: 484f23859992058f
      required:
      - email
      - id
      - status
      - student_id
      - student_name
    GuardianInvitationInput:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
    GuardianInvitationPage:
      type: object
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/GuardianInvitation'
        guardian_counts:
          $ref: '#/components/schemas/GuardianCounts'
        daily_limit:
          type: integer
        over_limit_count:
          type: integer
          description: Guardians whom `daily_limit` delays.
      required:
      - daily_limit
      - guardian_counts
      - next_cursor
      - over_limit_count
      - results
    GuardianPhone:
      type: object
      properties:
        phone_number:
          type: string
      required:
      - phone_number
    Home:
      type: object
      properties:
        current_status:
          $ref: '#/components/schemas/CurrentStatus'
        courses:
          type: array
          items:
            $ref: '#/components/schemas/EnrolledCourse'
        finished_courses:
          type: array
          items:
            $ref: '#/components/schemas/FinishedCourse'
        study:
          $ref: '#/components/schemas/StudySummary'
        homework:
          type: array
          items:
            $ref: '#/components/schemas/DueHomework'
        latest_feedback:
          allOf:
          - $ref: '#/components/schemas/FeedbackEntry'
          nullable: true
        latest_project:
          allOf:
          - $ref: '#/components/schemas/ProjectSummary'
          nullable: true
        project_count:
          type: integer
      required:
      - courses
      - current_status
      - finished_courses
      - homework
      - latest_feedback
      - latest_project
      - project_count
      - study
    InboxAlert:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - late
          - absent
          - absence_report
          type: string
          x-spec-enum-id: 9684706ad2132e1d
        title:
          type: string
        body:
          type: string
        student_id:
          type: string
          format: uuid
        target:
          type: string
          description: The lesson's date.
        created_at:
          type: string
          format: date-time
      required:
      - body
      - created_at
      - id
      - student_id
      - target
      - title
      - type
    InboxCompletionMessage:
      type: object
      description: Announces the completion of a course, or its withdrawal.
      properties:
        title:
          type: string
        body:
          type: string
        student_id:
          type: string
          format: uuid
        course_id:
          type: string
          format: uuid
        created_at:
          type: string
          format: date-time
      required:
      - body
      - course_id
      - created_at
      - student_id
      - title
    InboxItem:
      type: object
      description: Exactly one of the nullable fields is not null.
      properties:
        id:
          type: string
          format: uuid
        is_read:
          type: boolean
        notice:
          allOf:
          - $ref: '#/components/schemas/Notice'
          nullable: true
        alert:
          allOf:
          - $ref: '#/components/schemas/InboxAlert'
          nullable: true
        timetable_message:
          allOf:
          - $ref: '#/components/schemas/InboxTimetableMessage'
          nullable: true
        completion_message:
          allOf:
          - $ref: '#/components/schemas/InboxCompletionMessage'
          nullable: true
      required:
      - alert
      - completion_message
      - id
      - is_read
      - notice
      - timetable_message
    InboxPage:
      type: object
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/InboxItem'
      required:
      - next_cursor
      - results
    InboxTimetableMessage:
      type: object
      properties:
        title:
          type: string
        body:
          type: string
        created_at:
          type: string
          format: date-time
      required:
      - body
      - created_at
      - title
    InviteCode:
      type: object
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
        expires_at:
          type: string
          format: date-time
      required:
      - code
      - expires_at
      - id
    InviteCodeInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
      required:
      - id
    InviteCodeRedemption:
      type: object
      properties:
        code:
          type: string
          maxLength: 32
        relation:
          type: string
          maxLength: 100
      required:
      - code
      - relation
    Keypad:
      type: object
      properties:
        academy_name:
          type: string
        language:
          enum:
          - en
          - ko
          type: string
          x-spec-enum-id: 1737f457b78d59bb
        kiosk_name:
          type: string
        paused_until:
          type: string
          format: date-time
          nullable: true
        min_digit_count:
          type: integer
        max_digit_count:
          type: integer
      required:
      - academy_name
      - kiosk_name
      - language
      - max_digit_count
      - min_digit_count
      - paused_until
    Kiosk:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        last_contact_at:
          type: string
          format: date-time
        is_online:
          type: boolean
        paused_until:
          type: string
          format: date-time
          nullable: true
          description: Set after too many wrong numbers.
        version:
          type: string
      required:
      - id
      - is_online
      - last_contact_at
      - name
      - paused_until
      - version
    KioskEdit:
      type: object
      properties:
        name:
          type: string
          maxLength: 100
        base_version:
          type: string
          description: The `version` on which the edit is based. If it is outdated,
            the response is 409 `edit_conflict`.
      required:
      - base_version
      - name
    KioskInput:
      type: object
      properties:
        name:
          type: string
          maxLength: 100
      required:
      - name
    KioskToken:
      type: object
      properties:
        token:
          type: string
      required:
      - token
    LanguageInput:
      type: object
      properties:
        language:
          enum:
          - en
          - ko
          type: string
          x-spec-enum-id: 1737f457b78d59bb
      required:
      - language
    LessonBatchInput:
      type: object
      properties:
        lesson_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
          minItems: 1
      required:
      - lesson_ids
    LinkedChild:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        age:
          type: integer
          nullable: true
        consent_status:
          enum:
          - pending
          - active
          - withdrawn
          type: string
          x-spec-enum-id: 60cf0f6471307178
        photo_consent_status:
          enum:
          - unasked
          - undecided
          - agreed
          - refused
          - withdrawn
          type: string
          x-spec-enum-id: a226b2247203d472
        requires_consent:
          type: boolean
          description: True if, at this age, staff may record only with some guardian's
            consent.
        has_paper_consent:
          type: boolean
        academy:
          $ref: '#/components/schemas/Academy'
      required:
      - academy
      - age
      - consent_status
      - has_paper_consent
      - id
      - name
      - photo_consent_status
      - requires_consent
    LowScore:
      type: object
      properties:
        score:
          type: integer
        unit_id:
          type: string
          format: uuid
        unit_title:
          type: string
        retest_class_id:
          type: string
          format: uuid
          nullable: true
          description: The student's current class in the unit's course.
      required:
      - retest_class_id
      - score
      - unit_id
      - unit_title
    Makeup:
      type: object
      properties:
        id:
          type: string
        student_id:
          type: string
          format: uuid
        student_name:
          type: string
        lesson_id:
          type: string
          format: uuid
        class_name:
          type: string
        date:
          type: string
          format: date
        cause:
          enum:
          - excused
          - closed
          type: string
          x-spec-enum-id: e436017e32f250fe
        state:
          enum:
          - due
          - booked
          - waived
          type: string
          x-spec-enum-id: 2fcfd439d0192215
        booking:
          allOf:
          - $ref: '#/components/schemas/Booking'
          nullable: true
        booking_status:
          enum:
          - present
          - late
          - absent
          - excused
          - null
          type: string
          x-spec-enum-id: 148276fc9a4f3932
          nullable: true
      required:
      - booking
      - booking_status
      - cause
      - class_name
      - date
      - id
      - lesson_id
      - state
      - student_id
      - student_name
    Meeting:
      type: object
      description: A slot with its family, whose fields are null while the slot is
        open.
      properties:
        id:
          type: string
          format: uuid
        teacher_id:
          type: string
          format: uuid
        teacher_name:
          type: string
        starts_at:
          type: string
          format: date-time
        ends_at:
          type: string
          format: date-time
        duration_min:
          type: integer
        status:
          enum:
          - open
          - requested
          - confirmed
          - cancelled
          type: string
          x-spec-enum-id: 5b5cbcda98b2574b
        has_started:
          type: boolean
        parent_can_cancel:
          type: boolean
        student_id:
          type: string
          format: uuid
          nullable: true
        student_name:
          type: string
          nullable: true
        parent_name:
          type: string
          nullable: true
        note:
          type: string
        is_declined:
          type: boolean
          description: Cancelled by staff before a confirmation.
      required:
      - duration_min
      - ends_at
      - has_started
      - id
      - is_declined
      - note
      - parent_can_cancel
      - parent_name
      - starts_at
      - status
      - student_id
      - student_name
      - teacher_id
      - teacher_name
    MeetingDecision:
      type: object
      properties:
        student_id:
          type: string
          format: uuid
          description: The student that the caller saw, since a reopened slot can
            have another.
      required:
      - student_id
    MeetingOffer:
      type: object
      properties:
        teacher_id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        start_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        end_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        duration_min:
          type: integer
          maximum: 120
          minimum: 5
      required:
      - date
      - duration_min
      - end_time
      - start_time
      - teacher_id
    MeetingRequest:
      type: object
      properties:
        student_id:
          type: string
          format: uuid
        note:
          type: string
          default: ''
          maxLength: 500
      required:
      - student_id
    MeetingSlot:
      type: object
      description: The fields of a slot that identify no family.
      properties:
        id:
          type: string
          format: uuid
        teacher_id:
          type: string
          format: uuid
        teacher_name:
          type: string
        starts_at:
          type: string
          format: date-time
        ends_at:
          type: string
          format: date-time
        duration_min:
          type: integer
        status:
          enum:
          - open
          - requested
          - confirmed
          - cancelled
          type: string
          x-spec-enum-id: 5b5cbcda98b2574b
        has_started:
          type: boolean
        parent_can_cancel:
          type: boolean
      required:
      - duration_min
      - ends_at
      - has_started
      - id
      - parent_can_cancel
      - starts_at
      - status
      - teacher_id
      - teacher_name
    Message:
      type: object
      properties:
        sender_id:
          type: string
          format: uuid
          nullable: true
        sender_name:
          type: string
          nullable: true
          description: Null after a staff member's account is deleted.
        text:
          type: string
          description: Empty after the message is removed.
        created_at:
          type: string
          format: date-time
        id:
          type: string
          format: uuid
        is_from_parent:
          type: boolean
        is_read:
          type: boolean
          description: Whether the other side has read it.
        is_removed:
          type: boolean
        quoted_feedback:
          allOf:
          - $ref: '#/components/schemas/QuotedFeedback'
          nullable: true
        quoted_project:
          allOf:
          - $ref: '#/components/schemas/QuotedProject'
          nullable: true
      required:
      - created_at
      - id
      - is_from_parent
      - is_read
      - is_removed
      - quoted_feedback
      - quoted_project
      - sender_id
      - sender_name
      - text
    MessagePreview:
      type: object
      properties:
        sender_id:
          type: string
          format: uuid
          nullable: true
        sender_name:
          type: string
          nullable: true
          description: Null after a staff member's account is deleted.
        text:
          type: string
          description: Empty after the message is removed.
        created_at:
          type: string
          format: date-time
      required:
      - created_at
      - sender_id
      - sender_name
      - text
    MessagesTab:
      type: object
      properties:
        last_message:
          allOf:
          - $ref: '#/components/schemas/MessagePreview'
          nullable: true
        unread_message_count:
          type: integer
        meetings:
          $ref: '#/components/schemas/StudentMeetings'
        unread_feedback_count:
          type: integer
        results:
          type: array
          items:
            $ref: '#/components/schemas/FeedbackMessage'
        next_cursor:
          type: string
          nullable: true
      required:
      - last_message
      - meetings
      - next_cursor
      - results
      - unread_feedback_count
      - unread_message_count
    MonthStudent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        class_names:
          type: array
          items:
            type: string
        joined_on:
          type: string
          format: date
          nullable: true
        left_on:
          type: string
          format: date
          nullable: true
        is_connected:
          type: boolean
        attendance:
          $ref: '#/components/schemas/AttendanceRate'
      required:
      - attendance
      - class_names
      - id
      - is_connected
      - joined_on
      - left_on
      - name
    MonthStudentPage:
      type: object
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/MonthStudent'
        totals:
          $ref: '#/components/schemas/MonthTotals'
      required:
      - next_cursor
      - results
      - totals
    MonthTotals:
      type: object
      properties:
        student_count:
          type: integer
          description: At the end of the month, or today.
        joined_count:
          type: integer
        left_count:
          type: integer
        attendance:
          $ref: '#/components/schemas/AttendanceRate'
        connected_count:
          type: integer
          description: Those of `student_count` for whom a guardian has consented
            in the app.
        connected_percent:
          type: integer
          nullable: true
      required:
      - attendance
      - connected_count
      - connected_percent
      - joined_count
      - left_count
      - student_count
    MonthlyMetrics:
      type: object
      properties:
        month:
          type: string
          pattern: ^\d{4}-\d{2}$
        completed_unit_count:
          type: integer
        minutes:
          type: integer
        xp:
          type: integer
        solved_count:
          type: integer
        accuracy:
          type: integer
          nullable: true
        average_score:
          type: integer
          nullable: true
        attendance:
          $ref: '#/components/schemas/AttendanceSummary'
      required:
      - accuracy
      - attendance
      - average_score
      - completed_unit_count
      - minutes
      - month
      - solved_count
      - xp
    MonthlyRate:
      type: object
      properties:
        month:
          type: string
          pattern: ^\d{4}-\d{2}$
        rate:
          type: integer
          nullable: true
      required:
      - month
      - rate
    MonthlyReport:
      type: object
      properties:
        student_name:
          type: string
        is_month_over:
          type: boolean
          description: Until it is true, `current` is not comparable with `previous`.
        current:
          $ref: '#/components/schemas/MonthlyMetrics'
        previous:
          $ref: '#/components/schemas/MonthlyMetrics'
        xp_totals:
          type: array
          items:
            $ref: '#/components/schemas/XpTotal'
        completed_units:
          type: array
          items:
            $ref: '#/components/schemas/UnitLabel'
        projects:
          type: array
          items:
            $ref: '#/components/schemas/ProjectSummary'
        unit_scores:
          type: array
          items:
            $ref: '#/components/schemas/UnitScore'
        highlights:
          type: array
          items:
            $ref: '#/components/schemas/FeedbackEntry'
      required:
      - completed_units
      - current
      - highlights
      - is_month_over
      - previous
      - projects
      - student_name
      - unit_scores
      - xp_totals
    NewClass:
      type: object
      properties:
        name:
          type: string
          maxLength: 100
        teacher_id:
          type: string
          format: uuid
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          description: Monday is 1.
          maxItems: 7
        start_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        end_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        first_date:
          type: string
          format: date
          nullable: true
        last_date:
          type: string
          format: date
          nullable: true
        id:
          type: string
          format: uuid
        course_id:
          type: string
          format: uuid
        source_class_id:
          type: string
          format: uuid
      required:
      - course_id
      - end_time
      - id
      - name
      - start_time
      - teacher_id
      - weekdays
    NewContact:
      type: object
      properties:
        name:
          type: string
          maxLength: 100
        relation:
          type: string
          maxLength: 100
        phone_number:
          type: string
        id:
          type: string
          format: uuid
      required:
      - id
      - name
      - phone_number
      - relation
    NewCourse:
      type: object
      properties:
        title:
          type: string
          maxLength: 100
        track:
          enum:
          - kids_it
          - python_intro
          - python_adv
          - cpp_algo
          - olympiad
          - web
          type: string
          x-spec-enum-id: ca3df49767dbb718
        ordered:
          type: boolean
        id:
          type: string
          format: uuid
      required:
      - id
      - ordered
      - title
      - track
    NewMessage:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          maxLength: 2000
        quoted_feedback_id:
          type: string
          format: uuid
        quoted_project_id:
          type: string
          format: uuid
      required:
      - id
      - text
    NewProject:
      type: object
      properties:
        title:
          type: string
          maxLength: 100
        unit_id:
          type: string
          format: uuid
        note:
          type: string
          maxLength: 500
        link:
          type: string
          maxLength: 2000
        code:
          type: string
          maxLength: 20000
        code_language:
          enum:
          - python
          - cpp
          - html
          - css
          - javascript
          - text
          type: string
          x-spec-enum-id: 5c480ed62b559375
          description: Ignored if `code` is blank.
        photo_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 4
        id:
          type: string
          format: uuid
      required:
      - code
      - code_language
      - id
      - link
      - note
      - photo_ids
      - title
      - unit_id
    NewStudent:
      type: object
      properties:
        name:
          type: string
          maxLength: 100
        birth_date:
          type: string
          format: date
        school_level:
          enum:
          - elementary
          - middle
          type: string
          x-spec-enum-id: 52d6cf65caa3f01b
        checks_plausibility:
          type: boolean
          default: false
          description: Refuse a likely duplicate or an unusual age with the code `doubtful_student`.
        id:
          type: string
          format: uuid
        class_id:
          type: string
          format: uuid
        paper_consent:
          $ref: '#/components/schemas/PaperConsentInput'
      required:
      - birth_date
      - id
      - name
      - school_level
    NewUnit:
      type: object
      properties:
        title:
          type: string
          maxLength: 100
        material_url:
          type: string
          nullable: true
          format: uri
          maxLength: 2000
        id:
          type: string
          format: uuid
      required:
      - id
      - material_url
      - title
    NewUnitList:
      type: object
      properties:
        units:
          type: array
          items:
            $ref: '#/components/schemas/NewUnit'
          maxItems: 200
      required:
      - units
    Notice:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - closure
          - makeup
          - special
          - general
          - term
          - material
          type: string
          x-spec-enum-id: 99561865e2556f4d
        title:
          type: string
        body:
          type: string
        class_id:
          type: string
          format: uuid
          nullable: true
        class_name:
          type: string
          nullable: true
        author_name:
          type: string
          nullable: true
        event_date:
          type: string
          format: date
          nullable: true
        end_date:
          type: string
          format: date
          nullable: true
        start_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        end_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        is_cancelled:
          type: boolean
          description: Its lesson was taken off the timetable.
        attachments:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
        published_at:
          type: string
          format: date-time
        version:
          type: string
      required:
      - attachments
      - author_name
      - body
      - class_id
      - class_name
      - end_date
      - end_time
      - event_date
      - id
      - is_cancelled
      - published_at
      - start_time
      - title
      - type
      - version
    NoticeDraft:
      type: object
      properties:
        type:
          enum:
          - closure
          - makeup
          - special
          - general
          - term
          - material
          type: string
          x-spec-enum-id: 99561865e2556f4d
        title:
          type: string
          maxLength: 100
        body:
          type: string
          maxLength: 10000
        class_id:
          type: string
          format: uuid
          nullable: true
        event_date:
          type: string
          format: date
          nullable: true
        end_date:
          type: string
          format: date
          nullable: true
          description: A closure's last day.
        start_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
          description: With `end_time`, adds a make-up or special lesson to the class.
        end_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        attachment_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10
        id:
          type: string
          format: uuid
      required:
      - body
      - class_id
      - id
      - title
      - type
    NoticeEdit:
      type: object
      properties:
        type:
          enum:
          - closure
          - makeup
          - special
          - general
          - term
          - material
          type: string
          x-spec-enum-id: 99561865e2556f4d
        title:
          type: string
          maxLength: 100
        body:
          type: string
          maxLength: 10000
        class_id:
          type: string
          format: uuid
          nullable: true
        event_date:
          type: string
          format: date
          nullable: true
        end_date:
          type: string
          format: date
          nullable: true
          description: A closure's last day.
        start_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
          description: With `end_time`, adds a make-up or special lesson to the class.
        end_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        attachment_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10
        base_version:
          type: string
          description: The `version` on which the edit is based. If it is outdated,
            the response is 409 `edit_conflict`.
      required:
      - base_version
      - body
      - class_id
      - title
      - type
    NoticeReadership:
      type: object
      properties:
        id:
          type: string
          format: uuid
        notice:
          $ref: '#/components/schemas/Notice'
        read_count:
          type: integer
        recipient_count:
          type: integer
        read_percent:
          type: integer
          nullable: true
      required:
      - id
      - notice
      - read_count
      - read_percent
      - recipient_count
    NoticeReadershipDetail:
      type: object
      properties:
        readership:
          $ref: '#/components/schemas/NoticeReadership'
        unread_guardians:
          type: array
          items:
            $ref: '#/components/schemas/UnreadGuardian'
        can_edit:
          type: boolean
      required:
      - can_edit
      - readership
      - unread_guardians
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        recipient_id:
          type: string
          format: uuid
        student_id:
          type: string
          format: uuid
          nullable: true
        type:
          enum:
          - arrival
          - departure
          - late
          - absent
          - absence_report
          - feedback
          - meeting
          - closure
          - makeup
          - special
          - general
          - term
          - material
          - timetable
          - monthly_report
          - course_completion
          - message
          - project
          - deletion_request
          type: string
          x-spec-enum-id: b1607919c911e124
        title:
          type: string
        body:
          type: string
        target:
          type: string
        created_at:
          type: string
          format: date-time
      required:
      - body
      - created_at
      - id
      - recipient_id
      - student_id
      - target
      - title
      - type
    NotificationPreference:
      type: object
      properties:
        type:
          enum:
          - arrival
          - departure
          - late
          - absent
          - absence_report
          - feedback
          - meeting
          - closure
          - makeup
          - special
          - general
          - term
          - material
          - timetable
          - monthly_report
          - course_completion
          - message
          - project
          - deletion_request
          type: string
          x-spec-enum-id: b1607919c911e124
        enabled:
          type: boolean
      required:
      - enabled
      - type
    OfferedSlots:
      type: object
      properties:
        slots:
          type: array
          items:
            $ref: '#/components/schemas/MeetingSlot'
          description: The open slots of the time range.
        booked_count:
          type: integer
          description: Its slots that are already booked.
      required:
      - booked_count
      - slots
    PaginatedFeedbackMessageList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/FeedbackMessage'
        next_cursor:
          type: string
          nullable: true
      required:
      - results
      - next_cursor
    PaginatedGradeHistoryEntryList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/GradeHistoryEntry'
        next_cursor:
          type: string
          nullable: true
      required:
      - results
      - next_cursor
    PaginatedMeetingList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Meeting'
        next_cursor:
          type: string
          nullable: true
      required:
      - results
      - next_cursor
    PaginatedNoticeReadershipList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/NoticeReadership'
        next_cursor:
          type: string
          nullable: true
      required:
      - results
      - next_cursor
    PaginatedNotificationList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        next_cursor:
          type: string
          nullable: true
      required:
      - results
      - next_cursor
    PaginatedProjectSummaryList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ProjectSummary'
        next_cursor:
          type: string
          nullable: true
      required:
      - results
      - next_cursor
    PaperConsentBatch:
      type: object
      properties:
        signed_on:
          type: string
          format: date
        consents:
          type: array
          items:
            $ref: '#/components/schemas/PaperConsentItem'
          maxItems: 500
          minItems: 1
      required:
      - consents
      - signed_on
    PaperConsentInput:
      type: object
      properties:
        guardian_name:
          type: string
          maxLength: 100
        signed_on:
          type: string
          format: date
      required:
      - guardian_name
      - signed_on
    PaperConsentItem:
      type: object
      properties:
        student_id:
          type: string
          format: uuid
        guardian_name:
          type: string
          maxLength: 100
      required:
      - guardian_name
      - student_id
    ParentRequests:
      type: object
      properties:
        waiting_count:
          type: integer
        absence_reports:
          type: array
          items:
            $ref: '#/components/schemas/StaffReport'
          description: About the lessons from 30 days ago on, newest first.
        meeting_requests:
          type: array
          items:
            $ref: '#/components/schemas/Meeting'
        results:
          type: array
          items:
            $ref: '#/components/schemas/ConversationSummary'
          description: 'A page of conversations: the unanswered ones first, and then
            the newest.'
        next_cursor:
          type: string
          nullable: true
      required:
      - absence_reports
      - meeting_requests
      - next_cursor
      - results
      - waiting_count
    Passkey:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        created_at:
          type: string
          format: date-time
        last_used_at:
          type: string
          format: date-time
          nullable: true
      required:
      - created_at
      - id
      - last_used_at
      - name
    PasskeyAlgorithm:
      type: object
      properties:
        type:
          enum:
          - public-key
          type: string
          x-spec-enum-id: 027fd6adb4f51752
        alg:
          type: integer
      required:
      - alg
      - type
    PasskeyAssertion:
      type: object
      properties:
        type:
          enum:
          - public-key
          type: string
          x-spec-enum-id: 027fd6adb4f51752
        id:
          type: string
        rawId:
          type: string
        response:
          $ref: '#/components/schemas/AssertionResponse'
      required:
      - id
      - rawId
      - response
      - type
    PasskeyAttestation:
      type: object
      properties:
        type:
          enum:
          - public-key
          type: string
          x-spec-enum-id: 027fd6adb4f51752
        id:
          type: string
        rawId:
          type: string
        response:
          $ref: '#/components/schemas/AttestationResponse'
      required:
      - id
      - rawId
      - response
      - type
    PasskeyDescriptor:
      type: object
      properties:
        type:
          enum:
          - public-key
          type: string
          x-spec-enum-id: 027fd6adb4f51752
        id:
          type: string
      required:
      - id
      - type
    PasskeyInput:
      type: object
      properties:
        name:
          type: string
          maxLength: 100
        credential:
          $ref: '#/components/schemas/PasskeyAttestation'
      required:
      - credential
      - name
    PasskeyOffer:
      type: object
      properties:
        should_offer:
          type: boolean
      required:
      - should_offer
    PasskeyRegistrationOptions:
      type: object
      properties:
        challenge:
          type: string
        timeout:
          type: integer
        rp:
          $ref: '#/components/schemas/PasskeyRelyingParty'
        user:
          $ref: '#/components/schemas/PasskeyUser'
        pubKeyCredParams:
          type: array
          items:
            $ref: '#/components/schemas/PasskeyAlgorithm'
        excludeCredentials:
          type: array
          items:
            $ref: '#/components/schemas/PasskeyDescriptor'
        authenticatorSelection:
          $ref: '#/components/schemas/PasskeySelection'
        attestation:
          enum:
          - none
          type: string
          x-spec-enum-id: d2e3280f820f9fdf
      required:
      - attestation
      - authenticatorSelection
      - challenge
      - excludeCredentials
      - pubKeyCredParams
      - rp
      - timeout
      - user
    PasskeyRelyingParty:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
      required:
      - id
      - name
    PasskeySelection:
      type: object
      properties:
        residentKey:
          enum:
          - required
          type: string
          x-spec-enum-id: 41fd367203623dbd
        requireResidentKey:
          type: boolean
        userVerification:
          enum:
          - required
          type: string
          x-spec-enum-id: 41fd367203623dbd
      required:
      - requireResidentKey
      - residentKey
      - userVerification
    PasskeySignInOptions:
      type: object
      properties:
        challenge:
          type: string
        timeout:
          type: integer
        rpId:
          type: string
        userVerification:
          enum:
          - required
          type: string
          x-spec-enum-id: 41fd367203623dbd
      required:
      - challenge
      - rpId
      - timeout
      - userVerification
    PasskeyUser:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        displayName:
          type: string
      required:
      - displayName
      - id
      - name
    PhotoConsentInput:
      type: object
      properties:
        answer:
          enum:
          - agree
          - refuse
          - skip
          type: string
          x-spec-enum-id: 71e7d7890d459ce3
          description: '`skip` records only that the guardian was asked.'
        text_version:
          type: integer
          maximum: 1
          minimum: 1
        text_language:
          enum:
          - en
          - ko
          type: string
          x-spec-enum-id: 1737f457b78d59bb
          default: en
      required:
      - answer
      - text_version
    PhotoIdList:
      type: object
      properties:
        photo_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 300
      required:
      - photo_ids
    PhotoUpload:
      type: object
      properties:
        id:
          type: string
          format: uuid
        file:
          type: string
          format: binary
      required:
      - file
      - id
    Picture:
      type: object
      properties:
        id:
          type: string
          format: uuid
        width:
          type: integer
        height:
          type: integer
        path:
          type: string
          readOnly: true
          description: The JPEG's route, which needs a session.
        thumbnail_path:
          type: string
          readOnly: true
          description: The same for about 40 KB.
      required:
      - height
      - id
      - path
      - thumbnail_path
      - width
    PreviousHomework:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
      required:
      - id
      - text
    ProblemGrade:
      type: object
      properties:
        title:
          type: string
        attempts:
          type: integer
        correct:
          type: integer
      required:
      - attempts
      - correct
      - title
    ProblemGradeInput:
      type: object
      properties:
        title:
          type: string
          maxLength: 100
        attempts:
          type: integer
          maximum: 999
          minimum: 0
          nullable: true
        correct:
          type: integer
          maximum: 999
          minimum: 0
          nullable: true
      required:
      - title
    ProblemTitles:
      type: object
      properties:
        titles:
          type: array
          items:
            type: string
      required:
      - titles
    ProblemTotal:
      type: object
      properties:
        title:
          type: string
        attempts:
          type: integer
        correct:
          type: integer
        accuracy:
          type: integer
          nullable: true
        is_solved:
          type: boolean
      required:
      - accuracy
      - attempts
      - correct
      - is_solved
      - title
    Project:
      type: object
      properties:
        id:
          type: string
          format: uuid
        student_id:
          type: string
          format: uuid
        title:
          type: string
        unit:
          $ref: '#/components/schemas/UnitLabel'
        date:
          type: string
          format: date
        kind:
          enum:
          - link
          - code
          - photo
          type: string
          x-spec-enum-id: b40dd5ef0135f93b
          description: The first of link, code and photo that the project has.
        student_name:
          type: string
        teacher_name:
          type: string
          nullable: true
          description: Null after the teacher's account is deleted.
        note:
          type: string
        link:
          type: string
        code:
          type: string
        code_language:
          enum:
          - python
          - cpp
          - html
          - css
          - javascript
          - text
          - null
          type: string
          x-spec-enum-id: 5c480ed62b559375
          nullable: true
        code_tokens:
          type: array
          items:
            $ref: '#/components/schemas/CodeToken'
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Picture'
          description: Empty unless the reader may see photos.
        version:
          type: string
      required:
      - code
      - code_language
      - code_tokens
      - date
      - id
      - kind
      - link
      - note
      - photos
      - student_id
      - student_name
      - teacher_name
      - title
      - unit
      - version
    ProjectEdit:
      type: object
      properties:
        title:
          type: string
          maxLength: 100
        unit_id:
          type: string
          format: uuid
        note:
          type: string
          maxLength: 500
        link:
          type: string
          maxLength: 2000
        code:
          type: string
          maxLength: 20000
        code_language:
          enum:
          - python
          - cpp
          - html
          - css
          - javascript
          - text
          type: string
          x-spec-enum-id: 5c480ed62b559375
          description: Ignored if `code` is blank.
        photo_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 4
        base_version:
          type: string
          description: The `version` on which the edit is based. If it is outdated,
            the response is 409 `edit_conflict`.
      required:
      - base_version
      - code
      - code_language
      - link
      - note
      - photo_ids
      - title
      - unit_id
    ProjectFormOptions:
      type: object
      properties:
        student_name:
          type: string
        is_archived:
          type: boolean
        is_recording_allowed:
          type: boolean
        photo_permission:
          enum:
          - allowed
          - not_agreed
          - refused
          type: string
          x-spec-enum-id: 70837f4b1210f01e
        units:
          type: array
          items:
            $ref: '#/components/schemas/ProjectUnit'
        current_unit_id:
          type: string
          format: uuid
          nullable: true
      required:
      - current_unit_id
      - is_archived
      - is_recording_allowed
      - photo_permission
      - student_name
      - units
    ProjectSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        student_id:
          type: string
          format: uuid
        title:
          type: string
        unit:
          $ref: '#/components/schemas/UnitLabel'
        date:
          type: string
          format: date
        kind:
          enum:
          - link
          - code
          - photo
          type: string
          x-spec-enum-id: b40dd5ef0135f93b
          description: The first of link, code and photo that the project has.
        cover:
          allOf:
          - $ref: '#/components/schemas/Picture'
          nullable: true
          description: Null if the reader can see no photo.
      required:
      - cover
      - date
      - id
      - kind
      - student_id
      - title
      - unit
    ProjectUnit:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: integer
          nullable: true
          description: Null if the unit is archived or its course is unordered.
        title:
          type: string
        course_title:
          type: string
        track:
          enum:
          - kids_it
          - python_intro
          - python_adv
          - cpp_algo
          - olympiad
          - web
          type: string
          x-spec-enum-id: ca3df49767dbb718
      required:
      - course_title
      - id
      - number
      - title
      - track
    PublishInput:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: A retry sends the same id.
        date:
          type: string
          format: date
        entries:
          type: array
          items:
            $ref: '#/components/schemas/GradeEntryInput'
        shared:
          $ref: '#/components/schemas/SharedGradesInput'
      required:
      - date
      - entries
      - id
    PushDeviceInput:
      type: object
      properties:
        token:
          type: string
          maxLength: 1024
          pattern: ^[!-~]+$
        platform:
          enum:
          - ios
          - android
          type: string
          x-spec-enum-id: f16174730ad20249
      required:
      - platform
      - token
    QuotedFeedback:
      type: object
      properties:
        id:
          type: string
          format: uuid
        comment:
          type: string
      required:
      - comment
      - id
    QuotedProject:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
      required:
      - id
      - title
    ReadFeedback:
      type: object
      properties:
        feedback_ids:
          type: array
          items:
            type: string
            format: uuid
          description: The entries that were unread before the request.
      required:
      - feedback_ids
    ReceivedInvitation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        academy_name:
          type: string
        role:
          enum:
          - teacher
          - admin
          type: string
          x-spec-enum-id: c0fb7517bd23efb9
      required:
      - academy_name
      - id
      - role
    RecentPhrases:
      type: object
      properties:
        comment:
          type: array
          items:
            type: string
        strengths:
          type: array
          items:
            type: string
        improvements:
          type: array
          items:
            type: string
      required:
      - comment
      - improvements
      - strengths
    ReportedAbsence:
      type: object
      properties:
        state:
          enum:
          - waiting
          - excused
          - moved
          - declined
          type: string
          x-spec-enum-id: f3c285231602f523
        day:
          $ref: '#/components/schemas/AttendanceDay'
        id:
          type: string
          format: uuid
        reason:
          type: string
      required:
      - day
      - id
      - reason
      - state
    ReportedLesson:
      type: object
      properties:
        state:
          enum:
          - waiting
          - excused
          - moved
          - declined
          type: string
          x-spec-enum-id: f3c285231602f523
        day:
          $ref: '#/components/schemas/AttendanceDay'
      required:
      - day
      - state
    RosterColumn:
      type: object
      properties:
        title:
          type: string
        sample:
          type: string
        field:
          enum:
          - name
          - first_name
          - last_name
          - birth_date
          - school_level
          - class
          - course
          - weekdays
          - guardian_email
          - contact_phone
          - contact_name
          - contact_relation
          - ignored
          type: string
          x-spec-enum-id: 883585d115dbeef6
        has_unattributed_emails:
          type: boolean
          description: The column has e-mail addresses, and its title does not say
            whose.
      required:
      - field
      - has_unattributed_emails
      - sample
      - title
    RosterEnrollment:
      type: object
      properties:
        class_name:
          type: string
        own_course_title:
          type: string
          nullable: true
          readOnly: true
        own_weekdays:
          type: array
          items:
            type: integer
          nullable: true
      required:
      - class_name
      - own_course_title
      - own_weekdays
    RosterImportInput:
      type: object
      properties:
        file:
          type: string
          format: binary
        text:
          type: string
          description: Pasted cells, instead of `file`.
        sheet_name:
          type: string
        column_fields:
          type: array
          items:
            enum:
            - name
            - first_name
            - last_name
            - birth_date
            - school_level
            - class
            - course
            - weekdays
            - guardian_email
            - contact_phone
            - contact_name
            - contact_relation
            - ignored
            type: string
            x-spec-enum-id: 883585d115dbeef6
          maxItems: 100
        date_order:
          enum:
          - day_first
          - month_first
          - year_first
          type: string
          x-spec-enum-id: 377d40fe4525294c
        id:
          type: string
          format: uuid
          description: A retry with the same id returns the totals of both requests.
        row_numbers:
          type: string
          description: The rows to import, separated by commas. Defaults to those
            with status `new`.
          pattern: ^[0-9]{1,8}(,[0-9]{1,8})*$
        new_row_numbers:
          type: string
          description: Those of `row_numbers` that were previewed as `new`. If one
            has become `doubtful` or `changed`, the response is 409 `outdated_preview`.
          pattern: ^[0-9]{1,8}(,[0-9]{1,8})*$
    RosterImportResult:
      type: object
      properties:
        student_count:
          type: integer
        changed_student_count:
          type: integer
        enrollment_count:
          type: integer
        uninvited_guardian_count:
          type: integer
        unsent_invitations:
          type: array
          items:
            $ref: '#/components/schemas/GuardianInvitation'
          description: The group `not_invited`, which includes earlier imports.
      required:
      - changed_student_count
      - enrollment_count
      - student_count
      - uninvited_guardian_count
      - unsent_invitations
    RosterInput:
      type: object
      properties:
        file:
          type: string
          format: binary
        text:
          type: string
          description: Pasted cells, instead of `file`.
        sheet_name:
          type: string
        column_fields:
          type: array
          items:
            enum:
            - name
            - first_name
            - last_name
            - birth_date
            - school_level
            - class
            - course
            - weekdays
            - guardian_email
            - contact_phone
            - contact_name
            - contact_relation
            - ignored
            type: string
            x-spec-enum-id: 883585d115dbeef6
          maxItems: 100
        date_order:
          enum:
          - day_first
          - month_first
          - year_first
          type: string
          x-spec-enum-id: 377d40fe4525294c
    RosterPreview:
      type: object
      properties:
        sheet_name:
          type: string
        sheet_names:
          type: array
          items:
            type: string
        columns:
          type: array
          items:
            $ref: '#/components/schemas/RosterColumn'
        has_required_columns:
          type: boolean
        is_encoding_uncertain:
          type: boolean
          description: The file is not Unicode.
        ambiguous_date:
          allOf:
          - $ref: '#/components/schemas/AmbiguousDate'
          nullable: true
        rows:
          type: array
          items:
            $ref: '#/components/schemas/RosterRow'
          description: Empty until the required columns and the date order are known.
      required:
      - ambiguous_date
      - columns
      - has_required_columns
      - is_encoding_uncertain
      - rows
      - sheet_name
      - sheet_names
    RosterRow:
      type: object
      properties:
        number:
          type: integer
        status:
          enum:
          - new
          - doubtful
          - changed
          - existing
          - archived
          - invalid
          - skipped
          type: string
          x-spec-enum-id: 1eb09299707cda59
        name:
          type: string
        birth_date:
          type: string
          format: date
          nullable: true
        school_level:
          enum:
          - elementary
          - middle
          - null
          type: string
          x-spec-enum-id: 52d6cf65caa3f01b
          nullable: true
        added_class_names:
          type: array
          items:
            type: string
          readOnly: true
        added_enrollments:
          type: array
          items:
            $ref: '#/components/schemas/RosterEnrollment'
        added_emails:
          type: array
          items:
            type: string
        added_contacts:
          type: array
          items:
            $ref: '#/components/schemas/ContactValues'
        first_row_number:
          type: integer
          nullable: true
          description: An earlier row with the same student.
        warnings:
          type: array
          items:
            type: string
        error_message:
          type: string
      required:
      - added_class_names
      - added_contacts
      - added_emails
      - added_enrollments
      - birth_date
      - error_message
      - first_row_number
      - name
      - number
      - school_level
      - status
      - warnings
    SavedAcademy:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        timezone:
          type: string
          readOnly: true
        language:
          enum:
          - en
          - ko
          type: string
          x-spec-enum-id: 1737f457b78d59bb
        late_grace_min:
          type: integer
          readOnly: true
        phone_number:
          type: string
          readOnly: true
        message_hours_start:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          readOnly: true
        message_hours_end:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          readOnly: true
        version:
          type: string
          readOnly: true
        timetable_change:
          $ref: '#/components/schemas/TimetableChange'
      required:
      - id
      - language
      - late_grace_min
      - message_hours_end
      - message_hours_start
      - name
      - phone_number
      - timetable_change
      - timezone
      - version
    SavedClass:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        course_id:
          type: string
          format: uuid
        course_title:
          type: string
        track:
          enum:
          - kids_it
          - python_intro
          - python_adv
          - cpp_algo
          - olympiad
          - web
          type: string
          x-spec-enum-id: ca3df49767dbb718
        teacher:
          allOf:
          - $ref: '#/components/schemas/ClassTeacher'
          nullable: true
        weekdays:
          type: array
          items:
            type: integer
          description: Monday is 1.
        start_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        end_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        ending_schedule:
          allOf:
          - $ref: '#/components/schemas/EndingSchedule'
          nullable: true
          readOnly: true
        first_date:
          type: string
          format: date
          nullable: true
        last_date:
          type: string
          format: date
          nullable: true
        archived:
          type: boolean
        student_count:
          type: integer
        version:
          type: string
        timetable_change:
          $ref: '#/components/schemas/TimetableChange'
      required:
      - archived
      - course_id
      - course_title
      - end_time
      - ending_schedule
      - first_date
      - id
      - last_date
      - name
      - start_time
      - student_count
      - teacher
      - timetable_change
      - track
      - version
      - weekdays
    SavedNotice:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - closure
          - makeup
          - special
          - general
          - term
          - material
          type: string
          x-spec-enum-id: 99561865e2556f4d
        title:
          type: string
        body:
          type: string
        class_id:
          type: string
          format: uuid
          nullable: true
        class_name:
          type: string
          nullable: true
        author_name:
          type: string
          nullable: true
        event_date:
          type: string
          format: date
          nullable: true
        end_date:
          type: string
          format: date
          nullable: true
        start_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        end_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        is_cancelled:
          type: boolean
          description: Its lesson was taken off the timetable.
        attachments:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
        published_at:
          type: string
          format: date-time
        version:
          type: string
        timetable_change:
          $ref: '#/components/schemas/TimetableChange'
      required:
      - attachments
      - author_name
      - body
      - class_id
      - class_name
      - end_date
      - end_time
      - event_date
      - id
      - is_cancelled
      - published_at
      - start_time
      - timetable_change
      - title
      - type
      - version
    ScoreRecord:
      type: object
      properties:
        score:
          type: integer
        date:
          type: string
          format: date
        is_passing:
          type: boolean
      required:
      - date
      - is_passing
      - score
    Session:
      type: object
      properties:
        token:
          type: string
      required:
      - token
    SetupProgress:
      type: object
      properties:
        has_units:
          type: boolean
        has_classes:
          type: boolean
        has_students:
          type: boolean
        has_invited_parents:
          type: boolean
      required:
      - has_classes
      - has_invited_parents
      - has_students
      - has_units
    SharedGrades:
      type: object
      properties:
        publish_id:
          type: string
          format: uuid
        unit_id:
          type: string
          format: uuid
          nullable: true
        status:
          enum:
          - not_started
          - in_progress
          - completed
          - null
          type: string
          x-spec-enum-id: e88fe6c42272dbe3
          nullable: true
        minutes:
          type: integer
          nullable: true
        comment:
          type: string
        attitude:
          type: integer
          nullable: true
        homework:
          type: string
        problems:
          type: array
          items:
            $ref: '#/components/schemas/SharedProblem'
      required:
      - attitude
      - comment
      - homework
      - minutes
      - problems
      - publish_id
      - status
      - unit_id
    SharedGradesInput:
      type: object
      description: Replaces the sheet's shared values. It changes no entry.
      properties:
        base_version:
          type: string
          description: The `version` on which the edit is based. If it is outdated,
            the response is 409 `edit_conflict`.
        unit_id:
          type: string
          format: uuid
          nullable: true
        status:
          enum:
          - not_started
          - in_progress
          - completed
          - null
          type: string
          x-spec-enum-id: e88fe6c42272dbe3
          nullable: true
        minutes:
          type: integer
          maximum: 600
          minimum: 0
          nullable: true
        comment:
          type: string
          default: ''
          maxLength: 2000
        attitude:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        homework:
          type: string
          default: ''
          maxLength: 500
        problems:
          type: array
          items:
            $ref: '#/components/schemas/SharedProblemInput'
      required:
      - base_version
    SharedProblem:
      type: object
      properties:
        unit_id:
          type: string
          format: uuid
        title:
          type: string
      required:
      - title
      - unit_id
    SharedProblemInput:
      type: object
      properties:
        unit_id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 100
      required:
      - title
      - unit_id
    SignedLink:
      type: object
      properties:
        url:
          type: string
          format: uri
          description: Needs no header. Expires after 5 minutes, or with the caller's
            access.
      required:
      - url
    SolvedProblem:
      type: object
      properties:
        unit_id:
          type: string
          format: uuid
        unit_title:
          type: string
        problem:
          $ref: '#/components/schemas/ProblemTotal'
      required:
      - problem
      - unit_id
      - unit_title
    StaffDirectory:
      type: object
      properties:
        members:
          type: array
          items:
            $ref: '#/components/schemas/StaffMember'
        invitations:
          type: array
          items:
            $ref: '#/components/schemas/StaffInvitation'
      required:
      - invitations
      - members
    StaffInvitation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        display_name:
          type: string
        role:
          enum:
          - teacher
          - admin
          type: string
          x-spec-enum-id: c0fb7517bd23efb9
        is_expired:
          type: boolean
        status:
          enum:
          - waiting
          - sending
          - invited
          - expired
          - undeliverable
          type: string
          x-spec-enum-id: 0324f9c87794b842
      required:
      - display_name
      - email
      - id
      - is_expired
      - role
      - status
    StaffInvitationInput:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        display_name:
          type: string
          maxLength: 100
        role:
          enum:
          - teacher
          - admin
          type: string
          x-spec-enum-id: c0fb7517bd23efb9
      required:
      - display_name
      - email
      - role
    StaffMember:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        display_name:
          type: string
        role:
          enum:
          - teacher
          - admin
          type: string
          x-spec-enum-id: c0fb7517bd23efb9
        is_active:
          type: boolean
      required:
      - display_name
      - email
      - id
      - is_active
      - role
    StaffMemberInput:
      type: object
      properties:
        role:
          enum:
          - teacher
          - admin
          type: string
          x-spec-enum-id: c0fb7517bd23efb9
        is_active:
          type: boolean
    StaffReport:
      type: object
      properties:
        id:
          type: string
          format: uuid
        student_id:
          type: string
          format: uuid
        student_name:
          type: string
        parent_name:
          type: string
        reason:
          type: string
        created_at:
          type: string
          format: date-time
        is_waiting:
          type: boolean
        lessons:
          type: array
          items:
            $ref: '#/components/schemas/ReportedLesson'
      required:
      - created_at
      - id
      - is_waiting
      - lessons
      - parent_name
      - reason
      - student_id
      - student_name
    StalledUnit:
      type: object
      properties:
        unit_id:
          type: string
          format: uuid
        unit_title:
          type: string
        lesson_count:
          type: integer
      required:
      - lesson_count
      - unit_id
      - unit_title
    Student:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        birth_date:
          type: string
          format: date
          nullable: true
        school_level:
          enum:
          - elementary
          - middle
          type: string
          x-spec-enum-id: 52d6cf65caa3f01b
        archived:
          type: boolean
        version:
          type: string
      required:
      - archived
      - birth_date
      - id
      - name
      - school_level
      - version
    StudentBatchInput:
      type: object
      properties:
        student_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
          minItems: 1
      required:
      - student_ids
    StudentCounts:
      type: object
      description: The number of students under each filter, whatever the search text.
      properties:
        all:
          type: integer
        needs_attention:
          type: integer
        consent_missing:
          type: integer
        no_guardian:
          type: integer
        archived:
          type: integer
      required:
      - all
      - archived
      - consent_missing
      - needs_attention
      - no_guardian
    StudentCourse:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        progress:
          $ref: '#/components/schemas/CourseProgress'
      required:
      - id
      - progress
      - title
    StudentEdit:
      type: object
      properties:
        name:
          type: string
          maxLength: 100
        birth_date:
          type: string
          format: date
        school_level:
          enum:
          - elementary
          - middle
          type: string
          x-spec-enum-id: 52d6cf65caa3f01b
        checks_plausibility:
          type: boolean
          default: false
          description: Refuse a likely duplicate or an unusual age with the code `doubtful_student`.
        base_version:
          type: string
          description: The `version` on which the edit is based. If it is outdated,
            the response is 409 `edit_conflict`.
      required:
      - base_version
      - birth_date
      - name
      - school_level
    StudentEnrollment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        class_id:
          type: string
          format: uuid
        class_name:
          type: string
        teacher_name:
          type: string
          nullable: true
        course_id:
          type: string
          format: uuid
        course_title:
          type: string
        own_weekdays:
          type: array
          items:
            type: integer
          nullable: true
          description: Null is every day on which the class meets.
        started_at:
          type: string
          format: date
        ended_at:
          type: string
          format: date
          nullable: true
        leaves_on:
          type: string
          format: date
          nullable: true
          description: The last day that staff set. `ended_at` is also limited by
            the class's.
        is_finished:
          type: boolean
        slots:
          type: array
          items:
            $ref: '#/components/schemas/WeeklySlot'
          description: The times from today on.
      required:
      - class_id
      - class_name
      - course_id
      - course_title
      - ended_at
      - id
      - is_finished
      - leaves_on
      - own_weekdays
      - slots
      - started_at
      - teacher_name
    StudentGuardian:
      type: object
      properties:
        guardian_link_id:
          type: string
          format: uuid
        parent_id:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
          format: email
        relation:
          type: string
        consent_status:
          enum:
          - pending
          - active
          - withdrawn
          type: string
          x-spec-enum-id: 60cf0f6471307178
        consent_language:
          enum:
          - en
          - ko
          - null
          type: string
          x-spec-enum-id: 1737f457b78d59bb
          nullable: true
          description: Null unless the consent is active.
        photo_consent_status:
          enum:
          - unasked
          - undecided
          - agreed
          - refused
          - withdrawn
          type: string
          x-spec-enum-id: a226b2247203d472
      required:
      - consent_language
      - consent_status
      - email
      - guardian_link_id
      - name
      - parent_id
      - photo_consent_status
      - relation
    StudentMeetings:
      type: object
      properties:
        meetings:
          type: array
          items:
            $ref: '#/components/schemas/Meeting'
        latest_alert:
          allOf:
          - $ref: '#/components/schemas/Notification'
          nullable: true
      required:
      - latest_alert
      - meetings
    StudentNumber:
      type: object
      properties:
        number:
          type: string
      required:
      - number
    StudentNumberReplacement:
      type: object
      properties:
        replaced_number:
          type: string
          nullable: true
          description: The number that the user sees. Null if it is unreadable.
      required:
      - replaced_number
    StudentPage:
      type: object
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/StudentRow'
        counts:
          $ref: '#/components/schemas/StudentCounts'
      required:
      - counts
      - next_cursor
      - results
    StudentPaperConsent:
      type: object
      properties:
        guardian_name:
          type: string
        signed_on:
          type: string
          format: date
      required:
      - guardian_name
      - signed_on
    StudentProfile:
      type: object
      properties:
        student:
          $ref: '#/components/schemas/Student'
        student_number:
          type: string
          nullable: true
          description: Null if it is unreadable.
        age:
          type: integer
          nullable: true
        is_consent_missing:
          type: boolean
        is_recording_allowed:
          type: boolean
        has_records:
          type: boolean
          description: False if an admin can delete the student.
        attention:
          $ref: '#/components/schemas/StudentRiskFlags'
        paper_consent:
          allOf:
          - $ref: '#/components/schemas/StudentPaperConsent'
          nullable: true
        care_note:
          $ref: '#/components/schemas/CareNote'
        courses:
          type: array
          items:
            $ref: '#/components/schemas/StudentCourse'
          description: The current and future courses.
        recent_attendance_rate:
          type: integer
          nullable: true
          description: The percentage of the last 30 days.
        last_feedback_date:
          type: string
          format: date
          nullable: true
        contacts:
          type: array
          items:
            $ref: '#/components/schemas/ContactEntry'
        can_add_contact:
          type: boolean
        enrollments:
          type: array
          items:
            $ref: '#/components/schemas/StudentEnrollment'
        due_makeups:
          type: array
          items:
            $ref: '#/components/schemas/Makeup'
        guardians:
          type: array
          items:
            $ref: '#/components/schemas/StudentGuardian'
        invite_codes:
          type: array
          items:
            $ref: '#/components/schemas/InviteCode'
          description: Not e-mailed. Empty for teachers.
        invitations:
          type: array
          items:
            $ref: '#/components/schemas/GuardianInvitation'
          description: Empty for teachers.
      required:
      - age
      - attention
      - can_add_contact
      - care_note
      - contacts
      - courses
      - due_makeups
      - enrollments
      - guardians
      - has_records
      - invitations
      - invite_codes
      - is_consent_missing
      - is_recording_allowed
      - last_feedback_date
      - paper_consent
      - recent_attendance_rate
      - student
      - student_number
    StudentRiskFlags:
      type: object
      properties:
        absence_streak:
          type: integer
          nullable: true
          description: Null if below 2.
        low_score:
          allOf:
          - $ref: '#/components/schemas/LowScore'
          nullable: true
        low_attitude_streak:
          type: integer
          nullable: true
          description: Null if below 3.
        stalled_unit:
          allOf:
          - $ref: '#/components/schemas/StalledUnit'
          nullable: true
        feedback_gap:
          allOf:
          - $ref: '#/components/schemas/FeedbackGap'
          nullable: true
      required:
      - absence_streak
      - feedback_gap
      - low_attitude_streak
      - low_score
      - stalled_unit
    StudentRow:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        age:
          type: integer
          nullable: true
        class_names:
          type: array
          items:
            type: string
        is_consent_missing:
          type: boolean
        is_invited:
          type: boolean
          description: Has an unused code. False for teachers.
        has_guardian:
          type: boolean
        has_consented_guardian:
          type: boolean
          description: Not counting paper consent.
        absence_streak:
          type: integer
          nullable: true
          description: Null if below 2.
        has_low_score:
          type: boolean
        has_low_attitude:
          type: boolean
        has_stalled_unit:
          type: boolean
        has_feedback_gap:
          type: boolean
      required:
      - absence_streak
      - age
      - class_names
      - has_consented_guardian
      - has_feedback_gap
      - has_guardian
      - has_low_attitude
      - has_low_score
      - has_stalled_unit
      - id
      - is_consent_missing
      - is_invited
      - name
    StudySummary:
      type: object
      properties:
        session_count:
          type: integer
        minutes:
          type: integer
        xp:
          type: integer
        streak:
          type: integer
          description: In days.
        week_streak:
          type: integer
      required:
      - minutes
      - session_count
      - streak
      - week_streak
      - xp
    TeacherBacklog:
      type: object
      properties:
        teacher_id:
          type: string
          format: uuid
          nullable: true
        teacher_name:
          type: string
          nullable: true
        lesson_count:
          type: integer
      required:
      - lesson_count
      - teacher_id
      - teacher_name
    TimetableChange:
      type: object
      properties:
        effects:
          type: array
          items:
            $ref: '#/components/schemas/TimetableEffect'
        notified_guardian_count:
          type: integer
      required:
      - effects
      - notified_guardian_count
    TimetableEffect:
      type: object
      properties:
        kind:
          enum:
          - overlap
          - meeting_overlap
          - cancelled
          - added
          - retimed
          - course_changed
          - still_booked
          - meeting_cancelled
          type: string
          x-spec-enum-id: 8effa2028c01a1a1
        title:
          type: string
        description:
          type: string
        student_count:
          type: integer
        student_names:
          type: array
          items:
            type: string
          description: The names of the first three students.
      required:
      - description
      - kind
      - student_count
      - student_names
      - title
    TimetableWrite:
      type: object
      properties:
        timetable_change:
          $ref: '#/components/schemas/TimetableChange'
      required:
      - timetable_change
    Today:
      type: object
      properties:
        date:
          type: string
          format: date
        counts:
          $ref: '#/components/schemas/TodayCounts'
        lessons:
          type: array
          items:
            $ref: '#/components/schemas/TodayLesson'
        meeting_request_count:
          type: integer
        absence_report_count:
          type: integer
          description: Those that await an answer.
        unanswered_conversation_count:
          type: integer
      required:
      - absence_report_count
      - counts
      - date
      - lessons
      - meeting_request_count
      - unanswered_conversation_count
    TodayCounts:
      type: object
      properties:
        arrived:
          type: integer
        here:
          type: integer
          description: Arrived and not left.
        late:
          type: integer
        missing:
          type: integer
      required:
      - arrived
      - here
      - late
      - missing
    TodayLesson:
      type: object
      properties:
        id:
          type: string
          format: uuid
        class_name:
          type: string
        starts_at:
          type: string
          format: date-time
        ends_at:
          type: string
          format: date-time
        phase:
          enum:
          - upcoming
          - running
          - ended
          type: string
          x-spec-enum-id: 5a64533830149f7f
        is_cancelled:
          type: boolean
        is_own:
          type: boolean
          description: The caller is a teacher and teaches the lesson.
        requires_lesson_choice:
          type: boolean
          description: A student who arrives now may be joining another lesson.
        is_past_grace:
          type: boolean
        is_past_midpoint:
          type: boolean
        counts:
          $ref: '#/components/schemas/TodayCounts'
        students:
          type: array
          items:
            $ref: '#/components/schemas/TodayStudent'
      required:
      - class_name
      - counts
      - ends_at
      - id
      - is_cancelled
      - is_own
      - is_past_grace
      - is_past_midpoint
      - phase
      - requires_lesson_choice
      - starts_at
      - students
    TodayStudent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        status:
          enum:
          - present
          - late
          - absent
          - excused
          - null
          type: string
          x-spec-enum-id: 148276fc9a4f3932
          nullable: true
        arrived_at:
          type: string
          format: date-time
          nullable: true
        left_at:
          type: string
          format: date-time
          nullable: true
        is_kiosk_arrival:
          type: boolean
        is_kiosk_departure:
          type: boolean
        is_covered:
          type: boolean
          description: '`arrived_at` and `left_at` are those of a check-in to an adjacent
            lesson.'
        is_staying:
          type: boolean
          description: This check-in covers a later lesson.
        is_makeup:
          type: boolean
          description: Checked in without an enrollment or booking.
        booking:
          allOf:
          - $ref: '#/components/schemas/Booking'
          nullable: true
        is_consent_missing:
          type: boolean
        is_recording_allowed:
          type: boolean
        is_missing:
          type: boolean
          description: Has no arrival, excuse or absence report after the grace period.
        can_send_missing_alert:
          type: boolean
          description: The student is missing, the alert is unsent, and a guardian
            would get it.
        is_missing_alert_sent:
          type: boolean
        is_missing_alert_undelivered:
          type: boolean
        reported_reason:
          type: string
          nullable: true
        care_note:
          type: string
        contacts:
          type: array
          items:
            $ref: '#/components/schemas/ContactEntry'
          nullable: true
          description: Null unless the student is missing or absent.
      required:
      - arrived_at
      - booking
      - can_send_missing_alert
      - care_note
      - contacts
      - id
      - is_consent_missing
      - is_covered
      - is_kiosk_arrival
      - is_kiosk_departure
      - is_makeup
      - is_missing
      - is_missing_alert_sent
      - is_missing_alert_undelivered
      - is_recording_allowed
      - is_staying
      - left_at
      - name
      - reported_reason
      - status
    TypedNumber:
      type: object
      properties:
        number:
          type: string
          pattern: ^[0-9]{1,12}$
      required:
      - number
    UngradedLesson:
      type: object
      properties:
        id:
          type: string
          format: uuid
        class_id:
          type: string
          format: uuid
        class_name:
          type: string
        teacher_name:
          type: string
          nullable: true
        date:
          type: string
          format: date
        ungraded_student_count:
          type: integer
      required:
      - class_id
      - class_name
      - date
      - id
      - teacher_name
      - ungraded_student_count
    UngradedLessonPage:
      type: object
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/UngradedLesson'
        backlog:
          allOf:
          - $ref: '#/components/schemas/GradingBacklog'
          description: Of all teachers, whatever the filter.
      required:
      - backlog
      - next_cursor
      - results
    UnitDetail:
      type: object
      properties:
        student_name:
          type: string
        course_title:
          type: string
        material_url:
          type: string
          format: uri
          nullable: true
        status:
          enum:
          - not_started
          - in_progress
          - completed
          type: string
          x-spec-enum-id: e88fe6c42272dbe3
        result:
          $ref: '#/components/schemas/UnitResult'
        attempt_count:
          type: integer
        problems:
          type: array
          items:
            $ref: '#/components/schemas/ProblemTotal'
        scores:
          type: array
          items:
            $ref: '#/components/schemas/ScoreRecord'
          description: Newest first.
      required:
      - attempt_count
      - course_title
      - material_url
      - problems
      - result
      - scores
      - status
      - student_name
    UnitEdit:
      type: object
      properties:
        title:
          type: string
          maxLength: 100
        material_url:
          type: string
          nullable: true
          format: uri
          maxLength: 2000
        base_version:
          type: string
          description: The `version` on which the edit is based. If it is outdated,
            the response is 409 `edit_conflict`.
      required:
      - base_version
      - material_url
      - title
    UnitGrades:
      type: object
      properties:
        unit_id:
          type: string
          format: uuid
        status:
          enum:
          - not_started
          - in_progress
          - completed
          - null
          type: string
          x-spec-enum-id: e88fe6c42272dbe3
          nullable: true
        is_status_class_wide:
          type: boolean
        score:
          type: integer
          nullable: true
        problems:
          type: array
          items:
            $ref: '#/components/schemas/ProblemGrade'
      required:
      - is_status_class_wide
      - problems
      - score
      - status
      - unit_id
    UnitGradesInput:
      type: object
      properties:
        unit_id:
          type: string
          format: uuid
        status:
          enum:
          - not_started
          - in_progress
          - completed
          - null
          type: string
          x-spec-enum-id: e88fe6c42272dbe3
          nullable: true
        is_status_class_wide:
          type: boolean
          default: false
          description: A class-wide status never lowers the student's status.
        score:
          type: integer
          maximum: 100
          minimum: 0
          nullable: true
        problems:
          type: array
          items:
            $ref: '#/components/schemas/ProblemGradeInput'
      required:
      - unit_id
    UnitLabel:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: integer
          nullable: true
          description: Null if the unit is archived or its course is unordered.
        title:
          type: string
      required:
      - id
      - number
      - title
    UnitOrder:
      type: object
      properties:
        unit_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
        base_version:
          type: string
          description: The `version` on which the edit is based. If it is outdated,
            the response is 409 `edit_conflict`.
      required:
      - base_version
      - unit_ids
    UnitResult:
      type: object
      properties:
        unit:
          $ref: '#/components/schemas/UnitLabel'
        score:
          type: integer
          nullable: true
        accuracy:
          type: integer
          nullable: true
        weak_reason:
          enum:
          - low_score
          - low_accuracy
          - null
          type: string
          x-spec-enum-id: 7f5c7d9eea259c3b
          nullable: true
        practice_url:
          type: string
          format: uri
          nullable: true
          description: The recommended material of a weak unit.
        practice_unit:
          allOf:
          - $ref: '#/components/schemas/UnitLabel'
          nullable: true
          description: The unit of `practice_url`.
      required:
      - accuracy
      - practice_unit
      - practice_url
      - score
      - unit
      - weak_reason
    UnitScore:
      type: object
      properties:
        unit:
          $ref: '#/components/schemas/UnitLabel'
        record:
          $ref: '#/components/schemas/ScoreRecord'
      required:
      - record
      - unit
    UnreadGuardian:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        child_names:
          type: array
          items:
            type: string
      required:
      - child_names
      - id
      - name
    UnscheduledStudent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        age:
          type: integer
          nullable: true
      required:
      - age
      - id
      - name
    Visit:
      type: object
      properties:
        name:
          type: string
        state:
          enum:
          - expected
          - just_arrived
          - checked_in
          - left
          type: string
          x-spec-enum-id: 1e180e76a31a958c
        timestamp:
          type: string
          format: date-time
          description: The lesson's start if `expected`, the departure if `left`,
            or else the arrival.
        has_lesson_started:
          type: boolean
      required:
      - has_lesson_started
      - name
      - state
      - timestamp
    WeeklySlot:
      type: object
      properties:
        weekdays:
          type: array
          items:
            type: integer
          description: Monday is 1.
        start_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        end_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        starts_on:
          type: string
          format: date
          nullable: true
          description: Null if it applies already.
        ends_on:
          type: string
          format: date
          nullable: true
      required:
      - end_time
      - ends_on
      - start_time
      - starts_on
      - weekdays
    XpTotal:
      type: object
      properties:
        date:
          type: string
          format: date
        xp:
          type: integer
          description: Earned from the first of the month to `date`.
      required:
      - date
      - xp
    ErrorBody:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          description: Message by dotted field path, such as `entries.0.score`.
          additionalProperties:
            type: string
      required:
      - code
      - message
      - fields
  securitySchemes:
    kioskTokenAuth:
      type: http
      scheme: bearer
    tokenAuth:
      type: http
      scheme: bearer
  responses:
    Error:
      description: Error
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorBody'
