overlay: 1.0.0
info:
  title: Go types of the request fields in which null differs from absent. Other nullable fields are pointers.
  version: 1.0.0
actions:
  - target: $.components.schemas['CustomerInput','CustomerChanges','NotificationPrefsChanges'].properties[?@.nullable]
    update:
      x-go-type: nullable.Nullable[string]
      x-go-type-skip-optional-pointer: true
      x-omitempty: true
  - target: $.components.schemas['TicketInput','TicketChanges'].properties[?@.nullable]
    update:
      x-go-type: nullable.Nullable[openapi_types.UUID]
      x-go-type-skip-optional-pointer: true
      x-omitempty: true
