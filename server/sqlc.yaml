version: '2'
sql:
  - engine: postgresql
    schema: migrations
    queries: internal/auth
    gen:
      go: &go
        out: internal/auth/store
        package: store
        sql_package: pgx/v5
        emit_empty_slices: true
        emit_pointers_for_null_types: true
        omit_unused_structs: true
        query_parameter_limit: 1
        initialisms: [id, url, ip, uid, sla, imap, html, tls, totp]
        output_files_suffix: .gen
        output_db_file_name: db.gen.go
        output_models_file_name: models.gen.go
        overrides:
          - { db_type: uuid, go_type: github.com/google/uuid.UUID }
          - {
              db_type: uuid,
              nullable: true,
              go_type: { import: github.com/google/uuid, type: UUID, pointer: true },
            }
          - { db_type: timestamptz, go_type: time.Time }
          - {
              db_type: timestamptz,
              nullable: true,
              go_type: { import: time, type: Time, pointer: true },
            }
          - { db_type: pg_catalog.int4, go_type: int }
          # sqlc does not infer that a sub-select can be NULL.
          - { column: ticket_details.group_name, go_type: { type: string, pointer: true } }
          - { column: ticket_details.assignee_name, go_type: { type: string, pointer: true } }
  - engine: postgresql
    schema: migrations
    queries: internal/workspace
    gen: { go: { <<: *go, out: internal/workspace/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/ratelimit
    gen: { go: { <<: *go, out: internal/ratelimit/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/customer
    gen: { go: { <<: *go, out: internal/customer/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/ticket
    gen: { go: { <<: *go, out: internal/ticket/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/attachment
    gen: { go: { <<: *go, out: internal/attachment/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/email
    gen: { go: { <<: *go, out: internal/email/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/mailbox
    gen: { go: { <<: *go, out: internal/mailbox/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/notification
    gen: { go: { <<: *go, out: internal/notification/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/chat
    gen: { go: { <<: *go, out: internal/chat/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/booking
    gen: { go: { <<: *go, out: internal/booking/store } }
  - engine: postgresql
    schema: migrations
    queries: internal/crashreport
    gen: { go: { <<: *go, out: internal/crashreport/store } }
