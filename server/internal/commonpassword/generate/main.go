// Command generate writes zxcvbn's frequency lists as text, with one list per line.
package main

import (
	"log"
	"maps"
	"os"
	"slices"
	"strings"

	"github.com/trustelem/zxcvbn/frequency"
)

func main() {
	var text strings.Builder
	for _, name := range slices.Sorted(maps.Keys(frequency.FrequencyLists)) {
		text.WriteString(strings.Join(frequency.FrequencyLists[name], " ") + "\n")
	}
	if err := os.WriteFile("word_lists.gen.txt", []byte(text.String()), 0o644); err != nil {
		log.Fatal(err)
	}
}
