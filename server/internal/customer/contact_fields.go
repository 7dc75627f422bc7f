package customer

import (
	"regexp"

	"github.com/oapi-codegen/nullable"
	"golang.org/x/text/unicode/norm"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/customer/store"
	"github.com/covedesk/covedesk/server/internal/textinput"
)

// MaximumNameLength is the limit of a customer's name, in code points.
const MaximumNameLength = 100

// At least three digits with the usual separators, and an optional extension.
var phonePattern = regexp.MustCompile(`(?i)^\(?\+?([ ()./\p{Pd}]*\d){3,}\)?(,? ?(x|ext\.?|#) ?\d+)?$`)

type contactFields store.LockContactFieldsRow

// applyChanges normalizes, validates and sets each field that changes has.
func (f *contactFields) applyChanges(changes api.CustomerChanges) (err error) {
	if changes.Name != nil {
		if f.Name, err = textinput.ParseLine("name", *changes.Name, MaximumNameLength); err != nil {
			return err
		}
	}
	if changes.Email != nil {
		if f.Email, err = textinput.ParseEmail("email", *changes.Email); err != nil {
			return err
		}
	}
	if changes.Organization.IsSpecified() {
		f.Organization = normalizeOptionalField(changes.Organization, textinput.NormalizeLine)
	}
	if changes.Phone.IsSpecified() {
		f.Phone = normalizeOptionalField(changes.Phone, normalizePhone)
		if f.Phone != nil && !phonePattern.MatchString(*f.Phone) {
			return apperror.NewInvalid("phone", "must be a phone number, got %q", *f.Phone).WithCode("invalid_phone")
		}
	}
	return nil
}

// normalizeOptionalField returns nil for a null or blank field.
func normalizeOptionalField(field nullable.Nullable[string], normalize func(string) string) *string {
	text, _ := field.Get()
	if text = normalize(text); text == "" {
		return nil
	}
	return &text
}

// normalizePhone gives ASCII digits, without the direction marks that a phone's contact list adds.
func normalizePhone(phone string) string {
	return textinput.NormalizeLine(textinput.RemoveFormatCharacters(textinput.NormalizeDigits(norm.NFKC.String(phone))))
}
