// Package thumbnail scales an image down and turns it upright.
package thumbnail

import (
	"bytes"
	"fmt"
	"image"
	_ "image/gif" // Registers the decoder.
	"image/jpeg"
	"image/png"
	"math"

	_ "golang.org/x/image/bmp" // Registers the decoder.
	"golang.org/x/image/draw"
	_ "golang.org/x/image/tiff" // Registers the decoder.
	_ "golang.org/x/image/webp" // Registers the decoder.
)

const (
	// The app crops a thumbnail to a tile of at most 160 points in height, at 3 pixels a point.
	maximumShortSide = 480
	maximumLongSide  = 1280
	// This bounds the decoder's memory, and admits a 24-megapixel photo.
	maximumPixelCount = 25_000_000
	jpegQuality       = 80
)

// Thumbnail is a JPEG, or a PNG if the image has transparency. It has no metadata.
type Thumbnail struct {
	Mime    string
	Content []byte
}

// Create returns the thumbnail of a JPEG, PNG, GIF, WebP, BMP or TIFF file. An error depends only on content.
func Create(content []byte) (Thumbnail, error) {
	header, format, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil {
		return Thumbnail{}, fmt.Errorf("decode image header: %w", err)
	}
	if float64(header.Width)*float64(header.Height) > maximumPixelCount || min(header.Width, header.Height) < 1 {
		return Thumbnail{}, fmt.Errorf("image must have 1 to %d pixels, got %dx%d", maximumPixelCount, header.Width, header.Height)
	}
	source, _, err := image.Decode(bytes.NewReader(content))
	if err != nil {
		return Thumbnail{}, fmt.Errorf("decode %s image: %w", format, err)
	}
	return encodeImage(scaleImage(source, readOrientation(content, format)))
}

// scaleImage goes through twice the final size. Two bilinear steps average 16 samples for each pixel, in
// a fraction of the time and memory of a kernel that reads every source pixel.
func scaleImage(source image.Image, sourceOrientation orientation) *image.RGBA {
	size := source.Bounds().Size()
	scale := min(maximumShortSide/float64(min(size.X, size.Y)), maximumLongSide/float64(max(size.X, size.Y)))
	intermediate := image.NewRGBA(image.Rectangle{Max: reduceSize(size, 2*scale)})
	draw.ApproxBiLinear.Scale(intermediate, intermediate.Rect, source, source.Bounds(), draw.Src, nil)
	return sourceOrientation.drawUpright(intermediate, reduceSize(size, scale))
}

// reduceSize never enlarges size, and never reduces a side to zero.
func reduceSize(size image.Point, scale float64) image.Point {
	reduceSide := func(length int) int { return max(1, int(math.Round(float64(length)*min(1, scale)))) }
	return image.Pt(reduceSide(size.X), reduceSide(size.Y))
}

func encodeImage(scaled *image.RGBA) (Thumbnail, error) {
	var content bytes.Buffer
	if scaled.Opaque() {
		err := jpeg.Encode(&content, scaled, &jpeg.Options{Quality: jpegQuality})
		return Thumbnail{Mime: "image/jpeg", Content: content.Bytes()}, err
	}
	err := png.Encode(&content, scaled)
	return Thumbnail{Mime: "image/png", Content: content.Bytes()}, err
}
