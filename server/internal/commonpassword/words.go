package commonpassword

import (
	"cmp"
	_ "embed"
	"slices"
	"strings"
)

//go:generate go run ./generate

// wordLists has one list of passwords, names or English words per line, by falling frequency.
// The lists are from Dropbox's zxcvbn through its Go port, whose MIT license is word_lists.LICENSE.
//
//go:embed word_lists.gen.txt
var wordLists string

// substitutionFolder maps the characters that can stand for the same letter, as in "p@ssw0rd", to one of them.
var substitutionFolder = strings.NewReplacer(
	"4", "a", "@", "a", "8", "b", "(", "c", "{", "c", "[", "c", "<", "c", "3", "e", "6", "g", "9", "g",
	"1", "i", "!", "i", "|", "i", "l", "i", "0", "o", "$", "s", "5", "s", "+", "t", "7", "t", "%", "x", "2", "z",
)

// wordRanks maps a folded word to its lowest 1-based index in any list.
type wordRanks map[string]int

// findWords returns the listed and personal words that password contains, forwards or reversed.
func findWords(password string, personalWords []string) wordRanks {
	forwards := substitutionFolder.Replace(password)
	searchedText := forwards + "\n" + reverseText(forwards)
	ranks := wordRanks{}
	addWord := func(word string, rank int) {
		if strings.Contains(searchedText, word) {
			rank = min(rank, cmp.Or(ranks[word], rank))
			ranks[word], ranks[reverseText(word)] = rank, rank
		}
	}
	for list := range strings.Lines(substitutionFolder.Replace(wordLists)) {
		for index, word := range strings.Fields(list) {
			addWord(word, index+1)
		}
	}
	for _, word := range personalWords {
		addWord(substitutionFolder.Replace(strings.ToLower(word)), 1)
	}
	return ranks
}

func reverseText(text string) string {
	characters := []rune(text)
	slices.Reverse(characters)
	return string(characters)
}
