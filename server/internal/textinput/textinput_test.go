package textinput_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/internal/textinput"
)

func TestParseEmailAcceptsTypedAndPastedForms(t *testing.T) {
	for _, input := range []string{" Maya@Shop.Example ", "\u200fmaya@shop.example\u200e", "ｍａｙａ＠ｓｈｏｐ．ｅｘａｍｐｌｅ", "maya@shop.example\u00a0"} {
		address, err := textinput.ParseEmail("email", input)

		require.NoError(t, err)
		assert.Equal(t, "maya@shop.example", address)
	}
}

func TestParseEmailRefusesAnythingButOneAddress(t *testing.T) {
	for _, input := range []string{"", "maya", "Maya <maya@shop.example>", "a@shop.example, b@shop.example", "a@shop.example\r\nBcc: b@shop.example"} {
		_, err := textinput.ParseEmail("email", input)

		assert.ErrorContains(t, err, "email must be an email address", input)
	}
}

func TestNormalizeLineCollapsesWhiteSpace(t *testing.T) {
	assert.Equal(t, "Charged twice", textinput.NormalizeLine("  Charged\r\n\t twice\u00a0"))
}

func TestNormalizeTextYieldsStorableText(t *testing.T) {
	assert.Equal(t, "ab\uFFFD\nc", textinput.NormalizeText("a\x00b\xff\r\nc"))
}

func TestValidateLengthCountsCodePoints(t *testing.T) {
	assert.NoError(t, textinput.ValidateLength("reason", "退款😀", 3, 3))
}

func TestTruncateKeepsWholeCharacters(t *testing.T) {
	assert.Equal(t, "申请…", textinput.Truncate("申请退款", 3))
}
