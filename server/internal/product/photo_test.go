package product_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"image/png"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/schema"
	"tillory/server/test"
)

func encodeJPEG(t *testing.T, width int) []byte {
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, width, 64)), nil))
	return content.Bytes()
}

func uploadPhoto(member test.Member, productID uuid.UUID, content []byte) test.Response {
	return member.Upload(http.MethodPut, "/products/"+productID.String()+"/photo", test.File{ContentType: "image/jpeg", Content: content}, nil)
}

func addProductWithPhoto(t *testing.T, shop *test.Shop) schema.Product {
	pen := shop.AddProduct(test.BuildProduct("Pen", 250))
	return test.Decode[schema.Product](uploadPhoto(shop.Owner, pen.ID, encodeJPEG(t, 64)))
}

func getPhoto(member test.Member, product schema.Product) test.Response {
	return member.Get("/product-photos/" + product.PhotoID.String())
}

func TestCashierReceivesTheUploadedPhoto(t *testing.T) {
	shop := test.NewShop(t)
	pen := addProductWithPhoto(t, shop)

	response := getPhoto(shop.AddMember(schema.RoleCashier, shop.StoreID), pen).RequireStatus(http.StatusOK)

	require.Equal(t, encodeJPEG(t, 64), response.Body)
	require.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
}

func TestAnotherOrganizationCannotReadOrReplaceAPhoto(t *testing.T) {
	shop := test.NewShop(t)
	pen := addProductWithPhoto(t, shop)
	otherOwner := shop.Server.ConnectShop().Owner

	getPhoto(otherOwner, pen).RequireError(http.StatusNotFound, "not_found")
	uploadPhoto(otherOwner, pen.ID, encodeJPEG(t, 64)).RequireError(http.StatusNotFound, "not_found")
}

func TestSavingAProductKeepsItsPhoto(t *testing.T) {
	shop := test.NewShop(t)
	pen := addProductWithPhoto(t, shop)

	saved := test.Decode[schema.Product](shop.Owner.Put("/products/"+pen.ID.String(), test.BuildProduct("Pencil", 100)))

	require.Equal(t, pen.PhotoID, saved.PhotoID)
	require.Equal(t, pen.PhotoID, listChanges(shop.Owner, "").Items[0].PhotoID)
}

func TestPhotoFileIsRemovedWhenNoProductRefersToIt(t *testing.T) {
	shop := test.NewShop(t)
	for name, send := range map[string]func(id uuid.UUID) test.Response{
		"photo replaced":  func(id uuid.UUID) test.Response { return uploadPhoto(shop.Owner, id, encodeJPEG(t, 32)) },
		"photo deleted":   func(id uuid.UUID) test.Response { return shop.Owner.Delete("/products/" + id.String() + "/photo") },
		"product deleted": func(id uuid.UUID) test.Response { return shop.Owner.Delete("/products/" + id.String()) },
	} {
		t.Run(name, func(t *testing.T) {
			pen := addProductWithPhoto(t, shop)

			send(pen.ID)

			require.Equal(t, http.StatusNotFound, getPhoto(shop.Owner, pen).Status)
		})
	}
}

func TestPhotoMustBeACompleteJPEG(t *testing.T) {
	shop := test.NewShop(t)
	pen := shop.AddProduct(test.BuildProduct("Pen", 250))
	var pngContent bytes.Buffer
	require.NoError(t, png.Encode(&pngContent, image.NewGray(image.Rect(0, 0, 8, 8))))
	jpegContent := encodeJPEG(t, 64)

	for _, content := range [][]byte{pngContent.Bytes(), jpegContent[:len(jpegContent)-20]} {
		uploadPhoto(shop.Owner, pen.ID, content).RequireError(http.StatusUnprocessableEntity, "invalid_photo")
	}
}

func TestPhotoThatWasNotResizedIsRefused(t *testing.T) {
	shop := test.NewShop(t)
	pen := shop.AddProduct(test.BuildProduct("Pen", 250))

	uploadPhoto(shop.Owner, pen.ID, encodeJPEG(t, 4000)).RequireError(http.StatusRequestEntityTooLarge, "photo_too_large")
}
