package documentfixture

import (
	"cmp"
	"image"
	"image/color"
	"math"
	"math/rand/v2"

	"github.com/disintegration/imaging"
	"gonum.org/v1/gonum/stat/distuv"
)

const (
	// defaultPhotoLongEdgePixels is the size to which the app resizes a photo.
	defaultPhotoLongEdgePixels = 2400
	// pageFillFraction is the share of the photo's height that the page takes.
	pageFillFraction = 0.88
	// exposure is the brightness of white paper outside the shadow.
	exposure = 0.9
)

// PhotoOptions describes the flaws of a simulated photo. The zero value is a sharp, straight photo
// of a page on a desk.
type PhotoOptions struct {
	// LongEdgePixels defaults to 2400.
	LongEdgePixels int
	// SkewDegrees turns the page clockwise within the frame.
	SkewDegrees float64
	// RotationDegrees turns the whole photo clockwise by a multiple of 90.
	RotationDegrees int
	// Keystone is the relative change of scale across the page; 0.2 is a clearly tilted camera.
	Keystone float64
	// Curl is the sag of a text line as a fraction of the page height; 0.02 is a clearly bent page.
	Curl float64
	// Shadow is the fraction of light that is missing in the lower right part of the photo.
	Shadow float64
	// BlurSigma is in pixels, and NoiseSigma in grey levels.
	BlurSigma, NoiseSigma float64
}

// BuildPhoto returns a JPEG that simulates a phone photo of the first page of textPDF.
func BuildPhoto(textPDF []byte, options PhotoOptions) []byte {
	height := cmp.Or(options.LongEdgePixels, defaultPhotoLongEdgePixels)
	photo := projectPage(RenderImage(textPDF, height), image.Pt(height*3/4, height), options)
	photo = imaging.Blur(photo, options.BlurSigma)
	applyLighting(photo, options)
	return EncodeJPEG(imaging.Rotate(photo, float64(-options.RotationDegrees), color.Black))
}

func projectPage(page *image.NRGBA, size image.Point, options PhotoOptions) *image.NRGBA {
	photo := image.NewNRGBA(image.Rectangle{Max: size})
	sine, cosine := math.Sincos(options.SkewDegrees * math.Pi / 180)
	pageWidth, pageHeight := float64(page.Rect.Dx()), float64(page.Rect.Dy())
	scale := 1 / (pageFillFraction * float64(size.Y))
	for row := range size.Y {
		grain := uint8(10 + 10*math.Sin(float64(row)/5))
		for column := range size.X {
			// x and y are in page heights from the centre.
			x, y := float64(column-size.X/2)*scale, float64(row-size.Y/2)*scale
			x, y = x*cosine+y*sine, y*cosine-x*sine
			depth := 1 + options.Keystone*(y+x/2)
			x, y = x/depth, y/depth
			y += options.Curl * 8 * x * x
			pixel, isOnPage := samplePixel(page, pageWidth/2+x*pageHeight, pageHeight/2+y*pageHeight)
			if !isOnPage {
				pixel = color.NRGBA{R: 110 + grain, G: 76 + grain, B: 48 + grain, A: 255}
			}
			photo.SetNRGBA(column, row, pixel)
		}
	}
	return photo
}

func samplePixel(source *image.NRGBA, x, y float64) (pixel color.NRGBA, isInside bool) {
	column, row := int(x), int(y)
	if x < 0 || y < 0 || column+1 >= source.Rect.Dx() || row+1 >= source.Rect.Dy() {
		return color.NRGBA{}, false
	}
	right, down := x-float64(column), y-float64(row)
	upper, lower := source.Pix[source.PixOffset(column, row):], source.Pix[source.PixOffset(column, row+1):]
	interpolate := func(channel int) uint8 {
		return uint8((1-down)*((1-right)*float64(upper[channel])+right*float64(upper[channel+4])) +
			down*((1-right)*float64(lower[channel])+right*float64(lower[channel+4])))
	}
	return color.NRGBA{R: interpolate(0), G: interpolate(1), B: interpolate(2), A: 255}, true
}

func applyLighting(photo *image.NRGBA, options PhotoOptions) {
	const penumbraFraction = 0.02
	noise := distuv.Normal{Sigma: options.NoiseSigma, Src: rand.NewPCG(1, 2)}
	width, height := photo.Rect.Dx(), photo.Rect.Dy()
	for row := range height {
		for column := range width {
			shadowDepth := (float64(column)/float64(width) + float64(row)/float64(height) - 0.9) / penumbraFraction
			light := exposure * (1 - options.Shadow*min(max(shadowDepth, 0), 1))
			offset := noise.Rand()
			pixel := photo.Pix[photo.PixOffset(column, row):][:3]
			for channel, level := range pixel {
				pixel[channel] = uint8(min(max(float64(level)*light+offset, 0), 255))
			}
		}
	}
}
