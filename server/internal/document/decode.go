package document

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"

	"github.com/disintegration/imaging"
)

const (
	// MaxPixelCount admits the photos of a 64-megapixel phone camera.
	MaxPixelCount = 65_000_000
	// MaxImageEdgePixels admits a scrolling screenshot about ten screens long.
	MaxImageEdgePixels = 30_000
)

// withImage decodes a JPEG or PNG, applies its EXIF orientation and passes it to use, which must
// not retain it. Oversized images are refused by their header, before any pixel is allocated.
func (r *Reader) withImage(ctx context.Context, data []byte, use func(image.Image)) error {
	config, _, err := image.DecodeConfig(bytes.NewReader(data))
	if err != nil {
		return fmt.Errorf("%w: decode image header: %w", ErrDamagedFile, err)
	}
	weight := int64(config.Width) * int64(config.Height)
	if config.ColorModel == color.RGBA64Model || config.ColorModel == color.NRGBA64Model {
		weight *= 2
	}
	if weight == 0 {
		return fmt.Errorf("%w: image has no pixels", ErrDamagedFile)
	}
	if weight > MaxPixelCount || max(config.Width, config.Height) > MaxImageEdgePixels {
		return fmt.Errorf("%w: image is %d x %d pixels", ErrDimensionsTooLarge, config.Width, config.Height)
	}
	if err := r.pixelSemaphore.Acquire(ctx, weight); err != nil {
		return err
	}
	defer r.pixelSemaphore.Release(weight)
	decoded, err := imaging.Decode(bytes.NewReader(data), imaging.AutoOrientation(true))
	if err != nil {
		return fmt.Errorf("%w: decode image: %w", ErrDamagedFile, err)
	}
	use(decoded)
	return nil
}
