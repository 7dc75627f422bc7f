package schedule_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/covedesk/covedesk/server/internal/schedule"
)

func TestLoadLocationAcceptsNamesThatPhonesReport(t *testing.T) {
	for _, name := range []string{
		"UTC", "GMT", "Etc/GMT+5", "Etc/GMT-14", "US/Pacific", "EST5EDT", "Asia/Calcutta", "Asia/Saigon", "Europe/Kiev", "Europe/Kyiv",
		"America/Port-au-Prince", "America/Argentina/Buenos_Aires", "America/Ciudad_Juarez", "America/Coyhaique", "Africa/Dar_es_Salaam",
	} {
		_, err := schedule.LoadLocation("quietTz", name)

		assert.NoError(t, err, name)
	}
}

func TestLoadLocationRefusesOtherNames(t *testing.T) {
	for _, name := range []string{"", "Local", "localtime", "Europe", "Berlin", "Mars/Olympus", "+02:00", "../UTC"} {
		_, err := schedule.LoadLocation("quietTz", name)

		assert.ErrorContains(t, err, "quietTz must be an IANA timezone name", name)
	}
}

func TestParseWindowRefusesMalformedTimes(t *testing.T) {
	for _, start := range []string{"", "9:00", "24:00", "12:60", "10 PM", "٢٢:٠٠"} {
		_, err := schedule.ParseWindow("quietStart", start, "quietEnd", "07:00")

		assert.ErrorContains(t, err, "quietStart must be a time in the form HH:mm", start)
	}
}

func TestParseWorkingHoursRefusesUnknownWeekday(t *testing.T) {
	_, err := schedule.ParseWorkingHours("UTC", map[string][]string{"mon": {"09:00", "17:00"}})

	assert.ErrorContains(t, err, `got "mon"`)
}
