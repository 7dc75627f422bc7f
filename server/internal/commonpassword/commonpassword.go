// Package commonpassword finds passwords that take under a million guesses. It uses zxcvbn's data without its
// matcher, which builds 8 MB of dictionaries whenever the program starts.
package commonpassword

import (
	"math"
	"regexp"
	"strings"

	"github.com/trustelem/zxcvbn/adjacency"
)

const (
	requiredGuessCount       = 1e6
	minimumPatternGuessCount = 50
	keyPathGuessCount        = 1000
	dateGuessCount           = 20 * 365
)

var (
	yearPattern = regexp.MustCompile(`^(19|20)\d\d$`)
	datePattern = regexp.MustCompile(`^\d{1,4}[\W_]?\d{1,2}[\W_]?\d{1,4}$`)
)

// IsCommon reports whether password consists of one or two predictable parts. personalWords count as the most
// frequent words.
func IsCommon(password string, personalWords []string) bool {
	characters := []rune(strings.ToLower(password))
	ranks := findWords(string(characters), personalWords)
	for splitIndex := range characters {
		if countGuesses(characters[:splitIndex], ranks)*countGuesses(characters[splitIndex:], ranks) < requiredGuessCount {
			return true
		}
	}
	return false
}

// countGuesses returns the lower estimate of part as a pattern and as random characters, at ten guesses each.
func countGuesses(part []rune, ranks wordRanks) float64 {
	text := string(part)
	patternGuessCount := math.Inf(1)
	switch {
	case isSequence(part) || yearPattern.MatchString(text):
		patternGuessCount = minimumPatternGuessCount
	case isKeyPath(part):
		patternGuessCount = keyPathGuessCount
	case datePattern.MatchString(text):
		patternGuessCount = dateGuessCount
	}
	if rank, isWord := ranks[substitutionFolder.Replace(text)]; isWord {
		patternGuessCount = min(patternGuessCount, float64(rank))
	}
	if unit := findRepeatedUnit(part); unit != nil {
		patternGuessCount = min(patternGuessCount, countGuesses(unit, ranks)*float64(len(part)/len(unit)))
	}
	return min(math.Pow10(len(part)), max(patternGuessCount, minimumPatternGuessCount))
}

// isSequence matches "abcd" and "9753".
func isSequence(part []rune) bool {
	return isTrueForEveryPair(part, func(previous, next rune) bool { return next-previous == part[1]-part[0] })
}

// isKeyPath matches adjacent keys of one keyboard, such as "qwerfdsa".
func isKeyPath(part []rune) bool {
	for _, keyboard := range adjacency.Graphs {
		isAdjacent := func(previous, next rune) bool {
			return strings.ContainsRune(strings.Join(keyboard.Graph[string(previous)], ""), next)
		}
		if isTrueForEveryPair(part, isAdjacent) {
			return true
		}
	}
	return false
}

func isTrueForEveryPair(part []rune, predicate func(previous, next rune) bool) bool {
	for index := 1; index < len(part); index++ {
		if !predicate(part[index-1], part[index]) {
			return false
		}
	}
	return true
}

// findRepeatedUnit returns "ab" for "ababab", or nil if part is no repetition.
func findRepeatedUnit(part []rune) []rune {
	for length := 1; length <= len(part)/2; length++ {
		if strings.Repeat(string(part[:length]), len(part)/length) == string(part) {
			return part[:length]
		}
	}
	return nil
}
