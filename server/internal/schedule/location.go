package schedule

import (
	"regexp"
	"sync"
	"time"
	_ "time/tzdata" // The binary must work on a host without zone files.

	"github.com/covedesk/covedesk/server/internal/apperror"
)

// IANA names are capitalized. This excludes the other files of a zoneinfo directory, such as "localtime".
var zoneNamePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*)*$`)

// time.LoadLocation parses a zone file on every call.
var locationsByName sync.Map

// LoadLocation returns the IANA zone with the given name, or an invalid_timezone error that names field.
// Legacy names that phones report, such as Asia/Calcutta, are valid.
func LoadLocation(field, name string) (*time.Location, error) {
	if cached, ok := locationsByName.Load(name); ok {
		return cached.(*time.Location), nil
	}
	location, err := time.LoadLocation(name)
	if err != nil || name == "Local" || !zoneNamePattern.MatchString(name) {
		return nil, apperror.NewInvalid(field, "must be an IANA timezone name such as Europe/Berlin, got %q", name).WithCode("invalid_timezone")
	}
	locationsByName.Store(name, location)
	return location, nil
}
