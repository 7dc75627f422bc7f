package thumbnail

import (
	"bytes"
	"image"

	"github.com/bep/imagemeta"
	"golang.org/x/image/draw"
	"golang.org/x/image/math/f64"
)

// orientation is the affine map from a stored image to the upright one, with both as unit squares.
type orientation f64.Aff3

const uprightEXIFValue = 1

var orientationByEXIFValue = map[uint16]orientation{
	1: {1, 0, 0, 0, 1, 0},
	2: {-1, 0, 1, 0, 1, 0},  // Mirror horizontally.
	3: {-1, 0, 1, 0, -1, 1}, // Rotate by 180°.
	4: {1, 0, 0, 0, -1, 1},  // Mirror vertically.
	5: {0, 1, 0, 1, 0, 0},   // Transpose.
	6: {0, -1, 1, 1, 0, 0},  // Rotate by 90° clockwise.
	7: {0, -1, 1, -1, 0, 1}, // Transpose and rotate by 180°.
	8: {0, 1, 0, -1, 0, 1},  // Rotate by 90° counterclockwise.
}

var metadataFormats = map[string]imagemeta.ImageFormat{"jpeg": imagemeta.JPEG, "png": imagemeta.PNG, "tiff": imagemeta.TIFF, "webp": imagemeta.WebP}

// readOrientation treats an image without valid EXIF data as upright, like an image viewer.
func readOrientation(content []byte, format string) orientation {
	var exifValue uint16
	_, err := imagemeta.Decode(imagemeta.Options{
		R:               bytes.NewReader(content),
		ImageFormat:     metadataFormats[format],
		Sources:         imagemeta.EXIF,
		ShouldHandleTag: func(tag imagemeta.TagInfo) bool { return tag.Namespace == "IFD0" && tag.Tag == "Orientation" },
		HandleTag: func(tag imagemeta.TagInfo) error {
			exifValue, _ = tag.Value.(uint16)
			return imagemeta.ErrStopWalking
		},
	})
	if stored, isValid := orientationByEXIFValue[exifValue]; err == nil && isValid {
		return stored
	}
	return orientationByEXIFValue[uprightEXIFValue]
}

// drawUpright scales source to size, and then applies the orientation.
func (o orientation) drawUpright(source *image.RGBA, size image.Point) *image.RGBA {
	if swapsAxes := o[0] == 0; swapsAxes {
		size.X, size.Y = size.Y, size.X
	}
	width, height := float64(size.X), float64(size.Y)
	sourceWidth, sourceHeight := float64(source.Rect.Dx()), float64(source.Rect.Dy())
	transform := f64.Aff3{
		o[0] * width / sourceWidth, o[1] * width / sourceHeight, o[2] * width,
		o[3] * height / sourceWidth, o[4] * height / sourceHeight, o[5] * height,
	}
	upright := image.NewRGBA(image.Rectangle{Max: size})
	draw.ApproxBiLinear.Transform(upright, transform, source, source.Rect, draw.Src, nil)
	return upright
}
