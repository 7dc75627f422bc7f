package commonpassword_test

import (
	"fmt"
	"math/rand/v2"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/trustelem/zxcvbn"
	"github.com/trustelem/zxcvbn/frequency"

	"github.com/covedesk/covedesk/server/internal/commonpassword"
)

func TestPredictablePasswordIsCommon(t *testing.T) {
	t.Parallel()
	for pattern, password := range map[string]string{
		"listed":            "password",
		"substituted":       "P@ssw0rd123",
		"reversed":          "llabtoof",
		"word and year":     "Summer2026",
		"word and symbols":  "chocolate!?",
		"repeated word":     "dragondragondragon",
		"repeated letters":  "xkqxkqxkqxkq",
		"sequence":          "lmnopqrstu",
		"Cyrillic sequence": "абвгдежз",
		"key path":          "zxcvfrewq",
		"date":              "12.04.1985",
	} {
		assert.True(t, commonpassword.IsCommon(password, nil), pattern)
	}
}

func TestUnpredictablePasswordIsNotCommon(t *testing.T) {
	t.Parallel()
	for _, password := range []string{"x7#Kq2vm", "harbour lamp walnut", "walnutferry", "港灯胡桃渡船軌道", "lindqvist1x"} {
		assert.False(t, commonpassword.IsCommon(password, nil), password)
	}
}

func TestPersonalWordIsCommon(t *testing.T) {
	t.Parallel()

	assert.True(t, commonpassword.IsCommon("lindqvist1x", []string{"Maya", "Lindqvist"}))
}

func drawPasswordPart(random *rand.Rand) string {
	words := frequency.FrequencyLists[[]string{"passwords", "surnames", "english_wikipedia"}[random.IntN(3)]]
	word := words[random.IntN(1+random.IntN(len(words)))]
	parts := []string{
		"", word, word + word, strings.ToUpper(word), strings.NewReplacer("a", "@", "e", "3", "l", "1", "o", "0").Replace(word),
		fmt.Sprint(random.IntN(3000)), fmt.Sprintf("%d/%d/%d", 1+random.IntN(28), 1+random.IntN(12), 1950+random.IntN(80)),
		"abcdefgh"[random.IntN(8):], "poiuytre"[random.IntN(8):], "!@#$%^"[random.IntN(6):],
	}
	return parts[random.IntN(len(parts))]
}

func TestPasswordThatZxcvbnScoresBelowTwoIsCommon(t *testing.T) {
	t.Parallel()
	random := rand.New(rand.NewPCG(1, 1))
	for checkedCount := 0; checkedCount < 100; {
		password := drawPasswordPart(random) + drawPasswordPart(random)
		if len(password) >= 8 && zxcvbn.PasswordStrength(password, nil).Score < 2 {
			checkedCount++
			assert.True(t, commonpassword.IsCommon(password, nil), password)
		}
	}
}
