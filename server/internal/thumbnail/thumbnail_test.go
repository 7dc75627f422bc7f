package thumbnail_test

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/gif"
	"image/jpeg"
	"image/png"
	"io"
	"os"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/image/bmp"
	"golang.org/x/image/tiff"

	"github.com/covedesk/covedesk/server/internal/thumbnail"
)

type encoder func(io.Writer, image.Image) error

func encodeJPEG(writer io.Writer, source image.Image) error { return jpeg.Encode(writer, source, nil) }
func encodeGIF(writer io.Writer, source image.Image) error  { return gif.Encode(writer, source, nil) }
func encodeTIFF(writer io.Writer, source image.Image) error { return tiff.Encode(writer, source, nil) }

func encodeImage(t *testing.T, encode encoder, source image.Image) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, encode(&content, source))
	return content.Bytes()
}

// buildImage returns a black image whose top left quadrant is white.
func buildImage(width, height int) image.Image {
	built := image.NewGray(image.Rect(0, 0, width, height))
	draw.Draw(built, image.Rect(0, 0, width/2, height/2), image.White, image.Point{}, draw.Src)
	return built
}

// addOrientation inserts an EXIF segment with one tag after the start marker of a JPEG.
func addOrientation(content []byte, exifValue byte) []byte {
	segmentStart := []byte("\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00")
	return slices.Concat(content[:2], segmentStart, []byte{exifValue}, make([]byte, 6), content[2:])
}

func decodeThumbnail(t *testing.T, content []byte) image.Image {
	t.Helper()
	created, err := thumbnail.Create(content)
	require.NoError(t, err)
	decoded, format, err := image.Decode(bytes.NewReader(created.Content))
	require.NoError(t, err)
	require.Equal(t, "image/"+format, created.Mime)
	return decoded
}

func isWhite(pixel color.Color) bool {
	return color.GrayModel.Convert(pixel).(color.Gray).Y > 240
}

func TestImageIsScaledToFitAndNeverEnlarged(t *testing.T) {
	t.Parallel()
	for size, expectedSize := range map[image.Point]image.Point{
		{2000, 1500}: {640, 480},
		{600, 1200}:  {480, 960},
		{5120, 400}:  {1280, 100},
		{1, 6000}:    {1, 1280},
		{120, 90}:    {120, 90},
	} {
		content := encodeImage(t, png.Encode, buildImage(size.X, size.Y))

		assert.Equal(t, expectedSize, decodeThumbnail(t, content).Bounds().Size())
	}
}

func TestOpaqueImageOfEachFormatBecomesAJPEG(t *testing.T) {
	t.Parallel()
	webpContent, err := os.ReadFile("testdata/gradient.webp")
	require.NoError(t, err)
	source := buildImage(701, 503)
	for format, content := range map[string][]byte{
		"BMP":  encodeImage(t, bmp.Encode, source),
		"GIF":  encodeImage(t, encodeGIF, buildImage(40, 30)),
		"JPEG": encodeImage(t, encodeJPEG, source),
		"PNG":  encodeImage(t, png.Encode, source),
		"TIFF": encodeImage(t, encodeTIFF, source),
		"WebP": webpContent,
	} {
		created, err := thumbnail.Create(content)

		require.NoError(t, err, format)
		assert.Equal(t, "image/jpeg", created.Mime, format)
	}
}

func TestThumbnailIsUprightInEachEXIFOrientation(t *testing.T) {
	t.Parallel()
	content := encodeImage(t, encodeJPEG, buildImage(800, 600))
	landscape, portrait := image.Pt(640, 480), image.Pt(480, 640)
	for exifValue, expected := range map[byte]struct{ size, whiteCorner image.Point }{
		1: {landscape, image.Pt(0, 0)},
		2: {landscape, image.Pt(639, 0)},
		3: {landscape, image.Pt(639, 479)},
		4: {landscape, image.Pt(0, 479)},
		5: {portrait, image.Pt(0, 0)},
		6: {portrait, image.Pt(479, 0)},
		7: {portrait, image.Pt(479, 639)},
		8: {portrait, image.Pt(0, 639)},
		9: {landscape, image.Pt(0, 0)},
	} {
		upright := decodeThumbnail(t, addOrientation(content, exifValue))

		assert.Equal(t, expected.size, upright.Bounds().Size(), "orientation %d", exifValue)
		assert.True(t, isWhite(upright.At(expected.whiteCorner.X, expected.whiteCorner.Y)), "orientation %d", exifValue)
	}
}

func TestTransparencyIsKept(t *testing.T) {
	t.Parallel()
	content := encodeImage(t, png.Encode, image.NewNRGBA(image.Rect(0, 0, 800, 600)))

	_, _, _, alpha := decodeThumbnail(t, content).At(0, 0).RGBA()

	assert.Zero(t, alpha)
}

func TestImageAbove25MegapixelsIsRefusedByItsHeader(t *testing.T) {
	t.Parallel()

	_, err := thumbnail.Create([]byte("GIF89a\x89\x13\x88\x13\x00\x00\x00"))

	assert.ErrorContains(t, err, "pixels, got 5001x5000")
}

func TestTruncatedImageIsRefused(t *testing.T) {
	t.Parallel()
	content := encodeImage(t, png.Encode, buildImage(800, 600))

	_, err := thumbnail.Create(content[:len(content)/2])

	assert.ErrorContains(t, err, "decode png image")
}
