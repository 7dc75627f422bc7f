package chat

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"strings"
	"sync"

	"golang.org/x/text/language"
)

//go:generate node generate_timezone_countries.mjs

//go:embed timezone_countries.gen.json
var timezoneCountriesJSON []byte

var getCountriesByTimezone = sync.OnceValue(func() map[string]string {
	var countries map[string]string
	if err := json.Unmarshal(timezoneCountriesJSON, &countries); err != nil {
		panic(fmt.Errorf("parse embedded timezone_countries.gen.json: %w", err))
	}
	return countries
})

// findCountry returns an ISO 3166-1 alpha-2 code, or "" if neither source names a country.
func findCountry(proxyCountry, timezone string) string {
	if region, err := language.ParseRegion(strings.TrimSpace(proxyCountry)); err == nil && region.IsCountry() {
		return region.String()
	}
	return getCountriesByTimezone()[timezone]
}
