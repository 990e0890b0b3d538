openapi: 3.0.3
info:
  title: Tillory API
  version: 1.0.0
  description: >-
    Each operation declares x-permission: public, signedIn or a Permission. An operation with a Permission
    answers 403 when the optional header X-Organization-Id names another organization than the session's.
security:
  - sessionToken: []
paths:
  /healthz:
    get:
      operationId: checkHealth
      tags: [ health ]
      summary: Answers 200 when the database answers.
      x-permission: public
      security: []
      responses: { '200': { description: OK. }, default: { $ref: '#/components/responses/Error' } }
  /auth/code:
    post:
      operationId: sendCode
      tags: [ auth ]
      summary: Sends a 6-digit sign-in code by SMS.
      x-permission: public
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CodeRequest' } } }
      responses: { '204': { description: Done. }, default: { $ref: '#/components/responses/Error' } }
  /auth/verify:
    post:
      operationId: verifyCode
      tags: [ auth ]
      summary: Exchanges a sign-in code for a session token, and creates the user of a new number.
      x-permission: public
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CodeVerification' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/SessionToken' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/cashier:
    post:
      operationId: signInCashier
      tags: [ auth ]
      summary: Exchanges a store code and PIN for a session token.
      x-permission: public
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CashierCredentials' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/CashierSessionToken' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/session:
    delete:
      operationId: signOut
      tags: [ auth ]
      summary: Revokes the session.
      x-permission: signedIn
      responses: { '204': { description: Done. }, default: { $ref: '#/components/responses/Error' } }
  /me:
    get:
      operationId: getMe
      tags: [ account ]
      summary: Returns the caller's account, stores and permissions.
      x-permission: signedIn
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Me' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateUser
      tags: [ account ]
      summary: Renames the user.
      x-permission: signedIn
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UserUpdate' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Me' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/membership:
    put:
      operationId: selectMembership
      tags: [ account ]
      summary: Switches the session to another of the user's memberships.
      x-permission: signedIn
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MembershipSelection' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Me' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/deletion:
    post:
      operationId: deleteAccount
      tags: [ account ]
      summary: Deletes the account and revokes its sessions.
      x-permission: signedIn
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AccountDeletion' } } }
      responses: { '204': { description: Done. }, default: { $ref: '#/components/responses/Error' } }
  /connection-requests:
    post:
      operationId: createConnectionRequest
      tags: [ account ]
      summary: Asks the operator to connect a store.
      x-permission: signedIn
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ConnectionRequestInput' } }
      responses:
        '201':
          description: Created.
          content: { application/json: { schema: { $ref: '#/components/schemas/ConnectionRequest' } } }
        default: { $ref: '#/components/responses/Error' }
  /invitations/{id}/response:
    post:
      operationId: respondToInvitation
      tags: [ account ]
      summary: Accepts or declines an invitation.
      x-permission: signedIn
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InvitationResponse' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Me' } } }
        default: { $ref: '#/components/responses/Error' }
  /organization:
    patch:
      operationId: updateOrganization
      tags: [ stores ]
      summary: Changes the organization's settings.
      x-permission: manageOrganization
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OrganizationUpdate' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Organization' } } }
        default: { $ref: '#/components/responses/Error' }
  /stores/{id}:
    put:
      operationId: saveStore
      tags: [ stores ]
      summary: Creates or replaces a store.
      x-permission: manageOrganization
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StoreInput' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Store' } } }
        default: { $ref: '#/components/responses/Error' }
  /stores/{id}/code:
    post:
      operationId: replaceStoreCode
      tags: [ stores ]
      summary: Replaces the store code, which clears its locks and device tokens.
      x-permission: manageOrganization
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Store' } } }
        default: { $ref: '#/components/responses/Error' }
  /memberships:
    get:
      operationId: listMemberships
      tags: [ team ]
      summary: Lists the team and open invitations.
      x-permission: manageTeam
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/MembershipList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createMembership
      tags: [ team ]
      summary: Invites a person by phone, or adds a cashier with a PIN.
      x-permission: manageTeam
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MembershipInput' } } }
      responses:
        '201':
          description: Created.
          content: { application/json: { schema: { $ref: '#/components/schemas/Membership' } } }
        default: { $ref: '#/components/responses/Error' }
  /memberships/{id}:
    patch:
      operationId: updateMembership
      tags: [ team ]
      summary: Edits, deactivates or reactivates a member.
      x-permission: manageTeam
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MembershipUpdate' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Membership' } } }
        default: { $ref: '#/components/responses/Error' }
  /organization/owner:
    put:
      operationId: transferOwnership
      tags: [ team ]
      summary: Makes another member the owner, and the caller a manager.
      x-permission: manageOrganization
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MembershipSelection' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Me' } } }
        default: { $ref: '#/components/responses/Error' }
  /devices:
    get:
      operationId: listDevices
      tags: [ team ]
      summary: Lists when each phone last synced.
      x-permission: manageTeam
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/DeviceList' } } }
        default: { $ref: '#/components/responses/Error' }
  /devices/{id}:
    put:
      operationId: reportDeviceStatus
      tags: [ team ]
      summary: Records that a phone has synced.
      x-permission: viewProducts
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DeviceStatus' } } }
      responses: { '204': { description: Done. }, default: { $ref: '#/components/responses/Error' } }
  /products:
    get:
      operationId: listProducts
      tags: [ products ]
      summary: Returns the catalog changes after a cursor.
      x-permission: viewProducts
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/ProductPage' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateProducts
      tags: [ products ]
      summary: Edits several products at once.
      x-permission: manageProducts
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProductBulkUpdate' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/ProductList' } } }
        default: { $ref: '#/components/responses/Error' }
  /products/{id}:
    put:
      operationId: saveProduct
      tags: [ products ]
      summary: Creates or replaces a product.
      x-permission: manageProducts
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProductInput' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Product' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteProduct
      tags: [ products ]
      summary: Deletes a product that has no sales.
      x-permission: manageProducts
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses: { '204': { description: Done. }, default: { $ref: '#/components/responses/Error' } }
  /internal-barcodes:
    post:
      operationId: assignInternalBarcodes
      tags: [ products ]
      summary: Gives an internal EAN-13 to each selected product without a barcode.
      x-permission: manageProducts
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProductSelection' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/ProductList' } } }
        default: { $ref: '#/components/responses/Error' }
  /products/{id}/photo:
    put:
      operationId: saveProductPhoto
      tags: [ products ]
      summary: Replaces a product's JPEG photo.
      x-permission: manageProducts
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/PhotoUpload' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Product' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteProductPhoto
      tags: [ products ]
      summary: Removes a product's photo.
      x-permission: manageProducts
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Product' } } }
        default: { $ref: '#/components/responses/Error' }
  /product-photos/{id}:
    get:
      operationId: getProductPhoto
      tags: [ products ]
      summary: Returns a photo by photoId.
      x-permission: viewProducts
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK.
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
  /product-imports:
    post:
      operationId: importProducts
      tags: [ products ]
      summary: Previews or applies a CSV or XLSX file of products.
      x-permission: manageProducts
      requestBody:
        required: true
        content:
          multipart/form-data: { schema: { $ref: '#/components/schemas/ProductImportUpload' } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/ProductImportResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /stock:
    get:
      operationId: listStock
      tags: [ stock ]
      summary: Returns a store's stock changes after a cursor.
      x-permission: viewStock
      parameters:
        - { $ref: '#/components/parameters/StoreId' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/StockPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /stock-movements:
    get:
      operationId: listStockMovements
      tags: [ stock ]
      summary: Lists a product's movements, newest first.
      x-permission: viewStock
      parameters:
        - { $ref: '#/components/parameters/StoreId' }
        - name: productId
          in: query
          required: true
          schema: { type: string, format: uuid }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/StockMovementPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /stock-adjustments:
    post:
      operationId: adjustStock
      tags: [ stock ]
      summary: Corrects a stock level, once for each id.
      x-permission: manageStock
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StockAdjustment' } } }
      responses: { '204': { description: Done. }, default: { $ref: '#/components/responses/Error' } }
  /stock-transfers:
    post:
      operationId: transferStock
      tags: [ stock ]
      summary: Moves stock between stores, once for each id.
      x-permission: manageStock
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StockTransfer' } } }
      responses: { '204': { description: Done. }, default: { $ref: '#/components/responses/Error' } }
  /stock-counts:
    get:
      operationId: listStockCounts
      tags: [ stock ]
      summary: Lists counts, newest first.
      x-permission: countStock
      parameters:
        - { $ref: '#/components/parameters/StoreFilter' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/StockCountPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /stock-counts/{id}:
    get:
      operationId: getStockCount
      tags: [ stock ]
      summary: Returns a count with its differences.
      x-permission: countStock
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/StockCount' } } }
        default: { $ref: '#/components/responses/Error' }
  /stock-counts/{id}/operations:
    post:
      operationId: applyStockCountOperations
      tags: [ stock ]
      summary: Creates or edits a draft, once for each operation id. After posting, edits go to a follow-up draft, which is
        returned.
      x-permission: countStock
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/StockCountOperations' } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/StockCount' } } }
        default: { $ref: '#/components/responses/Error' }
  /stock-counts/{id}/post:
    post:
      operationId: postStockCount
      tags: [ stock ]
      summary: Posts the corrections of a count, once.
      x-permission: manageStock
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DraftPosting' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/StockCount' } } }
        default: { $ref: '#/components/responses/Error' }
  /receipts:
    get:
      operationId: listReceipts
      tags: [ receipts ]
      summary: Lists receipts that are not discarded, newest first.
      x-permission: receive
      parameters:
        - { $ref: '#/components/parameters/StoreFilter' }
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/ReceiptStatus' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReceiptPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /receipts/{id}:
    get:
      operationId: getReceipt
      tags: [ receipts ]
      summary: Returns a receipt with its lines and warnings.
      x-permission: receive
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Receipt' } } }
        default: { $ref: '#/components/responses/Error' }
  /receipts/{id}/operations:
    post:
      operationId: applyReceiptOperations
      tags: [ receipts ]
      summary: Creates or edits a draft, once for each operation id. After posting, edits go to a follow-up draft, which is
        returned.
      x-permission: receive
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReceiptOperations' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Receipt' } } }
        default: { $ref: '#/components/responses/Error' }
  /receipts/{id}/post:
    post:
      operationId: postReceipt
      tags: [ receipts ]
      summary: Adds the scanned quantities to stock, once.
      x-permission: receive
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DraftPosting' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Receipt' } } }
        default: { $ref: '#/components/responses/Error' }
  /receipts/{id}/reversal:
    post:
      operationId: reverseReceipt
      tags: [ receipts ]
      summary: Undoes a posted receipt and returns a new draft with its lines.
      x-permission: manageStock
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReceiptReversal' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Receipt' } } }
        default: { $ref: '#/components/responses/Error' }
  /suppliers:
    get:
      operationId: listSuppliers
      tags: [ receipts ]
      summary: Lists the 20 most recent suppliers.
      x-permission: receive
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/SupplierList' } } }
        default: { $ref: '#/components/responses/Error' }
  /reorder-list:
    get:
      operationId: getReorderList
      tags: [ receipts ]
      summary: Suggests what to order, from minimum stock and recent sales.
      x-permission: receive
      parameters:
        - { $ref: '#/components/parameters/StoreId' }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReorderList' } } }
        default: { $ref: '#/components/responses/Error' }
  /sales:
    post:
      operationId: createSale
      tags: [ sales ]
      summary: Stores a paid sale, once for each id.
      x-permission: sell
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SaleInput' } } }
      responses:
        '200':
          description: 'A retry: the stored record.'
          content: { application/json: { schema: { $ref: '#/components/schemas/Sale' } } }
        '201':
          description: Created.
          content: { application/json: { schema: { $ref: '#/components/schemas/Sale' } } }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listSales
      tags: [ sales ]
      summary: Lists sales, newest first.
      x-permission: viewAnalytics
      parameters:
        - { $ref: '#/components/parameters/StoreFilter' }
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
        - name: isMarked
          in: query
          x-go-type-skip-optional-pointer: true
          schema: { type: boolean }
        - name: cashierMembershipId
          in: query
          schema: { type: string, format: uuid }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/SalePage' } } }
        default: { $ref: '#/components/responses/Error' }
  /sale-lookup:
    get:
      operationId: findSales
      tags: [ sales ]
      summary: Finds sales by a prefix of their number, or returns the 20 latest without one.
      x-permission: sell
      parameters:
        - { $ref: '#/components/parameters/StoreFilter' }
        - name: number
          in: query
          x-go-type-skip-optional-pointer: true
          schema: { type: string, maxLength: 20 }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/SalePage' } } }
        default: { $ref: '#/components/responses/Error' }
  /sales/{id}:
    get:
      operationId: getSale
      tags: [ sales ]
      summary: Returns a sale with its refunds.
      x-permission: sell
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/SaleDetail' } } }
        default: { $ref: '#/components/responses/Error' }
  /sales/{id}/refunds:
    post:
      operationId: createRefund
      tags: [ sales ]
      summary: Refunds lines at the price paid, once for each id.
      x-permission: refund
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RefundInput' } } }
      responses:
        '200':
          description: 'A retry: the stored record.'
          content: { application/json: { schema: { $ref: '#/components/schemas/Refund' } } }
        '201':
          description: Created.
          content: { application/json: { schema: { $ref: '#/components/schemas/Refund' } } }
        default: { $ref: '#/components/responses/Error' }
  /discarded-sales:
    post:
      operationId: recordDiscardedSale
      tags: [ sales ]
      summary: Keeps the payload of a failed sale before the phone removes it.
      x-permission: manageSales
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DiscardedSale' } } }
      responses: { '204': { description: Done. }, default: { $ref: '#/components/responses/Error' } }
  /unknown-barcodes:
    get:
      operationId: listUnknownBarcodes
      tags: [ sales ]
      summary: Lists barcodes that were sold and still have no product.
      x-permission: manageProducts
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/UnknownBarcodeList' } } }
        default: { $ref: '#/components/responses/Error' }
  /popular-products:
    get:
      operationId: listPopularProducts
      tags: [ sales ]
      summary: Lists the products that a store sold most often in the last 14 days.
      x-permission: sell
      parameters:
        - { $ref: '#/components/parameters/StoreId' }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/ProductIdList' } } }
        default: { $ref: '#/components/responses/Error' }
  /shifts:
    get:
      operationId: listShifts
      tags: [ shifts ]
      summary: Lists shift reports, newest first.
      x-permission: viewAnalytics
      parameters:
        - { $ref: '#/components/parameters/StoreFilter' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShiftPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /shifts/{id}:
    get:
      operationId: getShift
      tags: [ shifts ]
      summary: Returns a shift report.
      x-permission: sell
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Shift' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: openShift
      tags: [ shifts ]
      summary: Opens a shift, once for each id.
      x-permission: sell
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ShiftOpening' } } }
      responses: { '204': { description: Done. }, default: { $ref: '#/components/responses/Error' } }
  /shifts/{id}/cash-movements:
    post:
      operationId: createCashMovement
      tags: [ shifts ]
      summary: Records cash put in or taken out, once for each id.
      x-permission: sell
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CashMovement' } } }
      responses: { '204': { description: Done. }, default: { $ref: '#/components/responses/Error' } }
  /shifts/{id}/close:
    post:
      operationId: closeShift
      tags: [ shifts ]
      summary: Records the closing count, once.
      x-permission: sell
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ShiftClosing' } } }
      responses: { '204': { description: Done. }, default: { $ref: '#/components/responses/Error' } }
  /orders:
    get:
      operationId: listOrders
      tags: [ orders ]
      summary: Lists orders, newest first. Without manageOrders, only pickups that are ready.
      x-permission: handOverOrders
      parameters:
        - { $ref: '#/components/parameters/StoreFilter' }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/OrderFilter' } }
        - name: search
          in: query
          x-go-type-skip-optional-pointer: true
          schema: { type: string, maxLength: 200 }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/OrderPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createOrder
      tags: [ orders ]
      summary: Places an order, once for each id.
      x-permission: manageOrders
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OrderInput' } } }
      responses:
        '200':
          description: 'A retry: the stored record.'
          content: { application/json: { schema: { $ref: '#/components/schemas/Order' } } }
        '201':
          description: Created.
          content: { application/json: { schema: { $ref: '#/components/schemas/Order' } } }
        default: { $ref: '#/components/responses/Error' }
  /order-summary:
    get:
      operationId: getOrderSummary
      tags: [ orders ]
      summary: Counts orders by store and status.
      x-permission: manageOrders
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/OrderSummary' } } }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}:
    get:
      operationId: getOrder
      tags: [ orders ]
      summary: Returns an order.
      x-permission: handOverOrders
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Order' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateOrder
      tags: [ orders ]
      summary: Edits an order that is placed or confirmed.
      x-permission: manageOrders
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OrderUpdate' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Order' } } }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}/status:
    post:
      operationId: changeOrderStatus
      tags: [ orders ]
      summary: Advances or cancels an order. Hand-over deducts stock once.
      x-permission: handOverOrders
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OrderStatusChange' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Order' } } }
        default: { $ref: '#/components/responses/Error' }
  /dashboard:
    get:
      operationId: getDashboard
      tags: [ analytics ]
      summary: Returns today's figures.
      x-permission: viewAnalytics
      parameters:
        - { $ref: '#/components/parameters/StoreFilter' }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Dashboard' } } }
        default: { $ref: '#/components/responses/Error' }
  /analytics:
    get:
      operationId: getAnalytics
      tags: [ analytics ]
      summary: Returns the figures of a date range.
      x-permission: viewAnalytics
      parameters:
        - { $ref: '#/components/parameters/StoreFilter' }
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Analytics' } } }
        default: { $ref: '#/components/responses/Error' }
  /analytics/products/{id}:
    get:
      operationId: getProductReport
      tags: [ analytics ]
      summary: Returns one product's figures.
      x-permission: viewAnalytics
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/StoreFilter' }
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/ProductReport' } } }
        default: { $ref: '#/components/responses/Error' }
  /exports/{dataSet}:
    get:
      operationId: getExport
      tags: [ exports ]
      summary: Returns the tables of a data set, for the phone to write.
      x-permission: export
      parameters:
        - { $ref: '#/components/parameters/DataSet' }
        - { $ref: '#/components/parameters/StoreFilter' }
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Export' } } }
        default: { $ref: '#/components/responses/Error' }
  /exports/{dataSet}/file:
    get:
      operationId: downloadExport
      tags: [ exports ]
      summary: Returns the same tables as an .xlsx file.
      x-permission: export
      parameters:
        - { $ref: '#/components/parameters/DataSet' }
        - { $ref: '#/components/parameters/StoreFilter' }
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
      responses:
        '200':
          description: OK.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: { schema: { type: string, format: binary } }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    StoreId:
      name: storeId
      in: query
      required: true
      schema: { type: string, format: uuid }
    StoreFilter:
      name: storeId
      in: query
      description: Absent means every store that the caller may see.
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      description: Opaque. Absent means from the start.
      x-go-type-skip-optional-pointer: true
      schema: { type: string, maxLength: 200 }
    From:
      name: from
      in: query
      required: true
      description: Inclusive.
      schema: { $ref: '#/components/schemas/LocalDate' }
    To:
      name: to
      in: query
      required: true
      description: Inclusive.
      schema: { $ref: '#/components/schemas/LocalDate' }
    DataSet:
      name: dataSet
      in: path
      required: true
      schema: { $ref: '#/components/schemas/ExportDataSet' }
  responses:
    Error:
      description: A coded refusal or failure.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
  schemas:
    Amount:
      type: integer
      format: int64
      minimum: 0
      maximum: 99999999999
      description: Money in minor units of the currency.
    Quantity:
      type: number
      minimum: 0
      maximum: 999999.999
      description: An exact decimal with at most three fraction digits.
      x-go-type: money.Decimal
      x-go-type-import: { path: tillory/server/internal/money }
    QuantityDelta:
      type: number
      minimum: -999999.999
      maximum: 999999.999
      description: A signed Quantity.
      x-go-type: money.Decimal
      x-go-type-import: { path: tillory/server/internal/money }
    QuantitySum:
      type: number
      description: A signed sum of quantities.
      x-go-type: money.Decimal
      x-go-type-import: { path: tillory/server/internal/money }
    TaxRate:
      type: number
      minimum: 0
      maximum: 100
      description: A percentage with at most three fraction digits.
      x-go-type: money.Decimal
      x-go-type-import: { path: tillory/server/internal/money }
    Percentage:
      type: number
      minimum: -100
      maximum: 1000
      description: A signed percentage with at most three fraction digits.
      x-go-type: money.Decimal
      x-go-type-import: { path: tillory/server/internal/money }
    LocalDate:
      type: string
      format: date
      description: A calendar day in the store's time zone.
      x-go-type: string
    Barcode:
      type: string
      pattern: ^[!-~]([ -~]{0,46}[!-~])?$
      description: 1 to 48 printable ASCII characters.
    Name:
      type: string
      maxLength: 200
      pattern: \S
      description: Text that is not blank.
    Pin: { type: string, pattern: '^[0-9]{4,6}$' }
    Error:
      type: object
      required: [ code, message ]
      properties:
        code:
          type: string
          description: Stable. The app translates it into the user's words.
        message: { type: string, description: For programmers. }
        details:
          type: object
          additionalProperties: true
          x-go-type-skip-optional-pointer: true
    Role: { type: string, enum: [ owner, manager, stock_clerk, cashier ] }
    Permission:
      type: string
      enum:
        [
          viewProducts,
          manageProducts,
          viewCosts,
          viewStock,
          receive,
          countStock,
          manageStock,
          sell,
          discount,
          refund,
          manageSales,
          handOverOrders,
          manageOrders,
          viewAnalytics,
          export,
          manageTeam,
          manageOrganization
        ]
    Unit: { type: string, enum: [ pcs, kg, l ] }
    CodeRequest:
      type: object
      required: [ phone ]
      properties:
        phone:
          type: string
          minLength: 1
          maxLength: 32
          description: International format.
    CodeVerification:
      type: object
      required: [ phone, code ]
      properties:
        phone: { type: string, minLength: 1, maxLength: 32 }
        code: { type: string, minLength: 1, maxLength: 16 }
    SessionToken: { type: object, required: [ token ], properties: { token: { type: string } } }
    CashierCredentials:
      type: object
      required: [ storeCode, pin ]
      properties:
        storeCode: { type: string, minLength: 1, maxLength: 16 }
        pin: { $ref: '#/components/schemas/Pin' }
        deviceToken: { type: string, maxLength: 1000, x-go-type-skip-optional-pointer: true }
    CashierSessionToken:
      type: object
      required: [ token ]
      properties:
        token: { type: string }
        deviceToken:
          type: string
          description: Absent when the store has reached its daily limit of new devices.
          x-go-type-skip-optional-pointer: true
    User:
      type: object
      required: [ id, phone, displayName ]
      properties:
        id: { type: string, format: uuid }
        phone: { type: string }
        displayName: { type: string }
    UserUpdate:
      type: object
      required: [ displayName ]
      properties: { displayName: { $ref: '#/components/schemas/Name' } }
    AccountDeletion:
      type: object
      properties:
        deleteOrganizations:
          type: boolean
          description: Required to be true when the user owns an organization.
          x-go-type-skip-optional-pointer: true
    MembershipSelection:
      type: object
      required: [ membershipId ]
      properties: { membershipId: { type: string, format: uuid } }
    MembershipSummary:
      type: object
      required: [ id, organizationId, organizationName, role ]
      properties:
        id: { type: string, format: uuid }
        organizationId: { type: string, format: uuid }
        organizationName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
    ScaleLabelContent: { type: string, enum: [ weight, price ] }
    ScaleLabelPrefix: { type: string, pattern: '^2[0-9]$' }
    ScaleLabel:
      type: object
      description: An EAN-13 of a 2-digit prefix, a 5-digit item code, a 5-digit value and a check digit.
      required: [ prefix, content ]
      properties:
        prefix: { $ref: '#/components/schemas/ScaleLabelPrefix' }
        content: { $ref: '#/components/schemas/ScaleLabelContent' }
    Organization:
      type: object
      required:
        [
          id,
          name,
          currency,
          currencyExponent,
          isCurrencyLocked,
          cashiersCanRefund,
          cashiersCanDiscount,
          defaultTaxRate,
          taxIncluded,
          scaleLabels
        ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        currency: { type: string }
        currencyExponent: { type: integer }
        isCurrencyLocked: { type: boolean, description: True after the first sale. }
        cashiersCanRefund: { type: boolean }
        cashiersCanDiscount: { type: boolean }
        defaultTaxRate: { $ref: '#/components/schemas/TaxRate' }
        taxIncluded: { type: boolean }
        scaleLabels: { type: array, items: { $ref: '#/components/schemas/ScaleLabel' } }
    OrganizationUpdate:
      type: object
      description: An absent property keeps its value.
      properties:
        name: { $ref: '#/components/schemas/Name' }
        currency: { type: string, minLength: 3, maxLength: 3 }
        cashiersCanRefund: { type: boolean }
        cashiersCanDiscount: { type: boolean }
        defaultTaxRate: { $ref: '#/components/schemas/TaxRate' }
        taxIncluded: { type: boolean }
        scaleLabels: { type: array, items: { $ref: '#/components/schemas/ScaleLabel' }, maxItems: 10 }
    Store:
      type: object
      required: [ id, name, city, timeZone, currency, shiftsEnabled ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        city: { type: string }
        timeZone: { type: string }
        currency: { type: string }
        shiftsEnabled: { type: boolean }
        code:
          type: string
          description: Sent only with manageOrganization.
          x-go-type-skip-optional-pointer: true
    StoreInput:
      type: object
      required: [ name, city, timeZone ]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        city: { type: string, maxLength: 200 }
        timeZone: { type: string, minLength: 1, maxLength: 64 }
        shiftsEnabled: { type: boolean, x-go-type-skip-optional-pointer: true }
    ConnectionRequestStatus: { type: string, enum: [ pending, approved, rejected ] }
    ConnectionRequestInput:
      type: object
      required: [ businessName, storeName, city, note, currency, timeZone ]
      properties:
        businessName: { $ref: '#/components/schemas/Name' }
        storeName: { $ref: '#/components/schemas/Name' }
        city: { $ref: '#/components/schemas/Name' }
        note: { type: string, maxLength: 1000 }
        currency: { type: string, minLength: 3, maxLength: 3 }
        timeZone: { type: string, minLength: 1, maxLength: 64 }
    ConnectionRequest:
      type: object
      required: [ id, businessName, storeName, city, note, currency, timeZone, status, createdAt ]
      properties:
        id: { type: string, format: uuid }
        businessName: { type: string }
        storeName: { type: string }
        city: { type: string }
        note: { type: string }
        currency: { type: string }
        timeZone: { type: string }
        status: { $ref: '#/components/schemas/ConnectionRequestStatus' }
        rejectReason: { type: string, x-go-type-skip-optional-pointer: true }
        createdAt: { type: string, format: date-time }
    MembershipStatus: { type: string, enum: [ invited, declined, accepted ] }
    Membership:
      type: object
      required: [ id, role, displayName, storeIds, status, active ]
      properties:
        id: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/Role' }
        displayName: { type: string }
        storeIds: { type: array, items: { type: string, format: uuid } }
        phone: { type: string, x-go-type-skip-optional-pointer: true }
        status: { $ref: '#/components/schemas/MembershipStatus' }
        active: { type: boolean }
    MembershipList:
      type: object
      required: [ items ]
      properties: { items: { type: array, items: { $ref: '#/components/schemas/Membership' } } }
    MembershipInput:
      type: object
      required: [ role, displayName, storeIds ]
      properties:
        role: { $ref: '#/components/schemas/Role' }
        displayName: { $ref: '#/components/schemas/Name' }
        storeIds:
          type: array
          items: { type: string, format: uuid }
          minItems: 1
          maxItems: 100
        phone: { type: string, maxLength: 32, x-go-type-skip-optional-pointer: true }
        pin: { $ref: '#/components/schemas/Pin' }
    MembershipUpdate:
      type: object
      description: An absent property keeps its value.
      properties:
        role: { $ref: '#/components/schemas/Role' }
        displayName: { $ref: '#/components/schemas/Name' }
        storeIds:
          type: array
          items: { type: string, format: uuid }
          minItems: 1
          maxItems: 100
        pin: { $ref: '#/components/schemas/Pin' }
        active: { type: boolean }
    Invitation:
      type: object
      required: [ id, organizationName, role, storeNames ]
      properties:
        id: { type: string, format: uuid }
        organizationName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        storeNames: { type: array, items: { type: string } }
    InvitationResponse:
      type: object
      required: [ accepted ]
      properties: { accepted: { type: boolean } }
    Me:
      type: object
      required: [ memberships, stores, permissions, invitations ]
      properties:
        user:
          allOf:
            - { $ref: '#/components/schemas/User' }
          description: Absent for a cashier.
        membership: { $ref: '#/components/schemas/Membership' }
        memberships: { type: array, items: { $ref: '#/components/schemas/MembershipSummary' } }
        organization: { $ref: '#/components/schemas/Organization' }
        stores: { type: array, items: { $ref: '#/components/schemas/Store' } }
        permissions: { type: array, items: { $ref: '#/components/schemas/Permission' } }
        connectionRequest: { $ref: '#/components/schemas/ConnectionRequest' }
        invitations: { type: array, items: { $ref: '#/components/schemas/Invitation' } }
    DeviceStatus:
      type: object
      required: [ name, storeId, pendingCount, failedCount ]
      properties:
        name: { type: string, maxLength: 200 }
        storeId: { type: string, format: uuid }
        pendingCount: { $ref: '#/components/schemas/Count' }
        failedCount: { $ref: '#/components/schemas/Count' }
    Count: { type: integer, minimum: 0, maximum: 1000000 }
    Device:
      type: object
      required: [ id, name, storeId, memberName, pendingCount, failedCount, syncedAt ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        storeId: { type: string, format: uuid }
        memberName: { type: string }
        pendingCount: { type: integer }
        failedCount: { type: integer }
        syncedAt: { type: string, format: date-time }
    DeviceList:
      type: object
      required: [ items ]
      properties: { items: { type: array, items: { $ref: '#/components/schemas/Device' } } }
    ProductInput:
      type: object
      required: [ name, sku, barcodes, salePrice, purchasePrice, unit, minStock, active ]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        sku: { type: string, maxLength: 64 }
        barcodes: { type: array, items: { $ref: '#/components/schemas/Barcode' }, maxItems: 20 }
        salePrice: { $ref: '#/components/schemas/Amount' }
        purchasePrice:
          allOf:
            - { $ref: '#/components/schemas/Amount' }
          description: 0 means that the cost is unknown.
        unit: { $ref: '#/components/schemas/Unit' }
        minStock: { $ref: '#/components/schemas/Quantity' }
        active: { type: boolean }
        category: { type: string, maxLength: 100, x-go-type-skip-optional-pointer: true }
        taxRate:
          allOf:
            - { $ref: '#/components/schemas/TaxRate' }
          description: Absent means the organization's default.
        tracksStock: { type: boolean, description: Defaults to true. }
        asksPrice:
          type: boolean
          description: The cashier types the price at checkout.
          x-go-type-skip-optional-pointer: true
        currencyExponent: { $ref: '#/components/schemas/SentCurrencyExponent' }
    Product:
      type: object
      required: [ id, name, sku, barcodes, salePrice, unit, minStock, active, tracksStock, updatedAt ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        sku: { type: string }
        barcodes: { type: array, items: { type: string } }
        salePrice: { $ref: '#/components/schemas/Amount' }
        purchasePrice:
          allOf:
            - { $ref: '#/components/schemas/Amount' }
          description: Sent only with viewCosts.
        unit: { $ref: '#/components/schemas/Unit' }
        minStock: { $ref: '#/components/schemas/Quantity' }
        active: { type: boolean }
        category: { type: string, x-go-type-skip-optional-pointer: true }
        taxRate: { $ref: '#/components/schemas/TaxRate' }
        tracksStock: { type: boolean }
        asksPrice: { type: boolean, x-go-type-skip-optional-pointer: true }
        photoId: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
    ProductPage:
      type: object
      required: [ items, deletedIds, cursor, hasMore ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Product' } }
        deletedIds: { type: array, items: { type: string, format: uuid } }
        cursor: { type: string }
        hasMore: { type: boolean }
        reset:
          type: boolean
          description: 'The cursor predates a restore: replace the cache with this page.'
          x-go-type-skip-optional-pointer: true
    ProductList:
      type: object
      required: [ items ]
      properties: { items: { type: array, items: { $ref: '#/components/schemas/Product' } } }
    ProductBulkUpdate:
      type: object
      description: An absent property keeps its value.
      required: [ productIds ]
      properties:
        productIds:
          type: array
          items: { type: string, format: uuid }
          minItems: 1
          maxItems: 5000
        salePrice: { $ref: '#/components/schemas/Amount' }
        salePriceChange: { $ref: '#/components/schemas/Percentage' }
        category: { type: string, maxLength: 100 }
        taxRate: { $ref: '#/components/schemas/TaxRate' }
        usesDefaultTaxRate: { type: boolean, x-go-type-skip-optional-pointer: true }
        active: { type: boolean }
        currencyExponent: { $ref: '#/components/schemas/SentCurrencyExponent' }
    ProductSelection:
      type: object
      required: [ productIds ]
      properties:
        productIds:
          type: array
          items: { type: string, format: uuid }
          minItems: 1
          maxItems: 5000
    PhotoUpload:
      type: object
      required: [ file ]
      properties: { file: { type: string, format: binary } }
    ImportField:
      type: string
      enum:
        [
          name,
          sku,
          barcode,
          salePrice,
          purchasePrice,
          unit,
          stock,
          minStock,
          category,
          taxRate,
          active,
          tracksStock,
          ignored
        ]
    DecimalSeparator: { type: string, enum: [ point, comma ] }
    ProductImportUpload:
      type: object
      required: [ file, storeId ]
      properties:
        file: { type: string, format: binary }
        storeId: { type: string, format: uuid }
        dryRun: { type: boolean }
        options: { type: string, description: ProductImportOptions as JSON. }
    ImportColumnMapping:
      type: object
      required: [ index, field ]
      properties:
        index: { $ref: '#/components/schemas/Count' }
        field: { $ref: '#/components/schemas/ImportField' }
    ImportBarcodeOwner:
      type: object
      required: [ barcode ]
      properties:
        barcode: { type: string }
        row:
          allOf:
            - { $ref: '#/components/schemas/Count' }
          description: Absent when the existing product keeps the barcode.
    ProductImportOptions:
      type: object
      properties:
        columns:
          type: array
          items: { $ref: '#/components/schemas/ImportColumnMapping' }
          x-go-type-skip-optional-pointer: true
        storeGroup: { type: string, x-go-type-skip-optional-pointer: true }
        barcodeOwners:
          type: array
          items: { $ref: '#/components/schemas/ImportBarcodeOwner' }
          x-go-type-skip-optional-pointer: true
        decimalSeparator: { $ref: '#/components/schemas/DecimalSeparator' }
    ImportColumn:
      type: object
      required: [ index, header, field, sampleValue ]
      properties:
        index: { type: integer }
        header: { type: string }
        field: { $ref: '#/components/schemas/ImportField' }
        sampleValue: { type: string }
    ImportProblem:
      type: object
      required: [ row, code, isRowSkipped ]
      properties:
        row: { type: integer, description: As numbered in the spreadsheet. }
        code: { type: string }
        column: { type: string, x-go-type-skip-optional-pointer: true }
        value: { type: string, x-go-type-skip-optional-pointer: true }
        isRowSkipped: { type: boolean }
    ImportProduct:
      type: object
      required: [ row, name, salePrice ]
      properties:
        row: { type: integer }
        name: { type: string }
        salePrice: { $ref: '#/components/schemas/Amount' }
    ImportPriceChange:
      type: object
      required: [ row, name, field, oldPrice, newPrice ]
      properties:
        row: { type: integer }
        name: { type: string }
        field: { $ref: '#/components/schemas/ImportField' }
        oldPrice: { $ref: '#/components/schemas/Amount' }
        newPrice: { $ref: '#/components/schemas/Amount' }
    ImportBarcodeCandidate:
      type: object
      required: [ name, salePrice, isOwner ]
      properties:
        row:
          type: integer
          description: Absent for an existing product that the file does not name.
        name: { type: string }
        salePrice: { $ref: '#/components/schemas/Amount' }
        isOwner: { type: boolean }
    ImportBarcodeConflict:
      type: object
      required: [ barcode, candidates ]
      properties:
        barcode: { type: string }
        candidates: { type: array, items: { $ref: '#/components/schemas/ImportBarcodeCandidate' } }
    ProductImportResult:
      type: object
      required:
        [
          isApplied,
          columns,
          storeGroups,
          createCount,
          updateCount,
          unchangedCount,
          skippedCount,
          openingStockCount,
          created,
          updated,
          priceChanges,
          barcodeConflicts,
          problems
        ]
      properties:
        isApplied: { type: boolean }
        columns: { type: array, items: { $ref: '#/components/schemas/ImportColumn' } }
        storeGroups:
          type: array
          items: { type: string }
          description: Store names found in the headers.
        storeGroup: { type: string, x-go-type-skip-optional-pointer: true }
        createCount: { type: integer }
        updateCount: { type: integer }
        unchangedCount: { type: integer }
        skippedCount: { type: integer }
        openingStockCount: { type: integer }
        created:
          type: array
          items: { $ref: '#/components/schemas/ImportProduct' }
          description: The first 100.
        updated:
          type: array
          items: { $ref: '#/components/schemas/ImportProduct' }
          description: The first 100.
        priceChanges: { type: array, items: { $ref: '#/components/schemas/ImportPriceChange' } }
        barcodeConflicts: { type: array, items: { $ref: '#/components/schemas/ImportBarcodeConflict' } }
        problems: { type: array, items: { $ref: '#/components/schemas/ImportProblem' } }
    StockLevel:
      type: object
      required: [ productId, quantity ]
      properties:
        productId: { type: string, format: uuid }
        quantity: { $ref: '#/components/schemas/QuantitySum' }
    StockPage:
      type: object
      required: [ items, cursor, hasMore ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StockLevel' } }
        cursor: { type: string }
        hasMore: { type: boolean }
        reset:
          type: boolean
          description: 'The cursor predates a restore: replace the cache with this page.'
          x-go-type-skip-optional-pointer: true
    MovementKind:
      type: string
      enum: [ sale, refund, order, receipt, receipt_reversal, opening, count, count_offset, adjustment, transfer ]
    AdjustmentReason: { type: string, enum: [ damaged, expired, lost, correction ] }
    QuantityLine:
      type: object
      required: [ productId, qty ]
      properties:
        productId: { type: string, format: uuid }
        qty: { $ref: '#/components/schemas/Quantity' }
    StockAdjustment:
      type: object
      required: [ id, storeId, productId, qtyDelta, reason ]
      properties:
        id: { type: string, format: uuid }
        storeId: { type: string, format: uuid }
        productId: { type: string, format: uuid }
        qtyDelta: { $ref: '#/components/schemas/QuantityDelta' }
        reason: { $ref: '#/components/schemas/AdjustmentReason' }
        note: { type: string, maxLength: 500, x-go-type-skip-optional-pointer: true }
    StockTransfer:
      type: object
      required: [ id, fromStoreId, toStoreId, lines ]
      properties:
        id: { type: string, format: uuid }
        fromStoreId: { type: string, format: uuid }
        toStoreId: { type: string, format: uuid }
        lines:
          type: array
          items: { $ref: '#/components/schemas/QuantityLine' }
          minItems: 1
          maxItems: 5000
        note: { type: string, maxLength: 500, x-go-type-skip-optional-pointer: true }
    StockMovement:
      type: object
      required: [ id, kind, qtyDelta, balance, documentId, memberName, occurredAt ]
      properties:
        id: { type: integer, format: int64 }
        kind: { $ref: '#/components/schemas/MovementKind' }
        qtyDelta: { $ref: '#/components/schemas/QuantitySum' }
        balance: { $ref: '#/components/schemas/QuantitySum' }
        documentId: { type: string, format: uuid }
        documentNumber: { type: string, x-go-type-skip-optional-pointer: true }
        reason: { $ref: '#/components/schemas/AdjustmentReason' }
        note: { type: string, x-go-type-skip-optional-pointer: true }
        otherStoreName: { type: string, x-go-type-skip-optional-pointer: true }
        memberName: { type: string }
        occurredAt: { type: string, format: date-time }
    StockMovementPage:
      type: object
      required: [ items ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StockMovement' } }
        nextCursor:
          type: string
          description: Absent on the last page.
          x-go-type-skip-optional-pointer: true
    ReceiptStatus: { type: string, enum: [ draft, posted, reversed, discarded ] }
    ReceiptOperationType:
      type: string
      enum: [ setHeader, addQty, setLine, removeLine, resolveBarcode, discard ]
    ReceiptOperation:
      type: object
      description: A line is named by productId, or by barcode while no product has it. addQty and setLine create a missing
        line, and the scanned quantity stops at 0. resolveBarcode merges the line of barcode into that of productId.
      required: [ id, type, occurredAt ]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/ReceiptOperationType' }
        occurredAt: { type: string, format: date-time }
        supplier: { $ref: '#/components/schemas/Name' }
        supplierDocNo: { type: string, maxLength: 100 }
        productId: { type: string, format: uuid }
        barcode: { $ref: '#/components/schemas/Barcode' }
        qtyDelta: { $ref: '#/components/schemas/QuantityDelta' }
        expectedQty: { $ref: '#/components/schemas/Quantity' }
        clearsExpectedQty: { type: boolean, x-go-type-skip-optional-pointer: true }
        unitCost: { $ref: '#/components/schemas/Amount' }
        currencyExponent: { $ref: '#/components/schemas/SentCurrencyExponent' }
    ReceiptOperations:
      type: object
      required: [ storeId, operations ]
      properties:
        storeId: { type: string, format: uuid }
        operations:
          type: array
          items: { $ref: '#/components/schemas/ReceiptOperation' }
          minItems: 1
          maxItems: 5000
    ReceiptLine:
      type: object
      required: [ name, unit, scannedQty, unitCost ]
      properties:
        productId: { type: string, format: uuid }
        barcode: { type: string, x-go-type-skip-optional-pointer: true }
        name: { type: string }
        unit: { $ref: '#/components/schemas/Unit' }
        scannedQty: { $ref: '#/components/schemas/QuantitySum' }
        expectedQty: { $ref: '#/components/schemas/Quantity' }
        unitCost: { $ref: '#/components/schemas/Amount' }
    ReceiptSummary:
      type: object
      required: [ id, storeId, number, supplier, supplierDocNo, status, totalCost, createdAt, lineCount ]
      properties:
        id: { type: string, format: uuid }
        storeId: { type: string, format: uuid }
        number: { type: integer }
        supplier: { type: string }
        supplierDocNo: { type: string }
        status: { $ref: '#/components/schemas/ReceiptStatus' }
        totalCost: { type: integer, format: int64 }
        createdAt: { type: string, format: date-time }
        postedAt: { type: string, format: date-time }
        lineCount: { type: integer }
    ReceiptPage:
      type: object
      required: [ items ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReceiptSummary' } }
        nextCursor:
          type: string
          description: Absent on the last page.
          x-go-type-skip-optional-pointer: true
    ReceiptWarningCode: { type: string, enum: [ duplicate_document, unusual_cost ] }
    ReceiptWarning:
      type: object
      required: [ code ]
      properties:
        code: { $ref: '#/components/schemas/ReceiptWarningCode' }
        receiptNumber: { type: integer }
        productId: { type: string, format: uuid }
        lastCost: { $ref: '#/components/schemas/Amount' }
    Receipt:
      type: object
      required:
        [
          id,
          storeId,
          number,
          supplier,
          supplierDocNo,
          status,
          totalCost,
          createdAt,
          version,
          createdByName,
          lines,
          warnings
        ]
      properties:
        id: { type: string, format: uuid }
        storeId: { type: string, format: uuid }
        number: { type: integer }
        supplier: { type: string }
        supplierDocNo: { type: string }
        status: { $ref: '#/components/schemas/ReceiptStatus' }
        totalCost: { type: integer, format: int64 }
        createdAt: { type: string, format: date-time }
        postedAt: { type: string, format: date-time }
        version: { type: integer, format: int64 }
        createdByName: { type: string }
        precedingNumber:
          type: integer
          description: The posted or reversed receipt that this draft continues.
        lines: { type: array, items: { $ref: '#/components/schemas/ReceiptLine' } }
        warnings: { type: array, items: { $ref: '#/components/schemas/ReceiptWarning' } }
    DraftPosting:
      type: object
      required: [ version ]
      properties:
        version:
          type: integer
          format: int64
          description: The version that the user reviewed.
    ReceiptReversal:
      type: object
      required: [ draftId ]
      properties: { draftId: { type: string, format: uuid } }
    SupplierList:
      type: object
      required: [ items ]
      properties: { items: { type: array, items: { type: string } } }
    ReorderItem:
      type: object
      required: [ productId, name, unit, supplier, quantity, minStock, dailySales, suggestedQty, unitCost ]
      properties:
        productId: { type: string, format: uuid }
        name: { type: string }
        unit: { $ref: '#/components/schemas/Unit' }
        supplier: { type: string, description: Empty when the product was never received. }
        quantity: { $ref: '#/components/schemas/QuantitySum' }
        minStock: { $ref: '#/components/schemas/Quantity' }
        dailySales: { $ref: '#/components/schemas/QuantitySum' }
        daysLeft: { type: integer }
        suggestedQty: { $ref: '#/components/schemas/QuantitySum' }
        unitCost: { $ref: '#/components/schemas/Amount' }
    ReorderList:
      type: object
      required: [ items ]
      properties: { items: { type: array, items: { $ref: '#/components/schemas/ReorderItem' } } }
    StockCountStatus: { type: string, enum: [ draft, posted, discarded ] }
    StockCountScope:
      type: string
      description: A full count treats products that were not counted as 0.
      enum: [ full, partial ]
    StockCountOperationType: { type: string, enum: [ setHeader, addQty, removeLine, discard ] }
    StockCountOperation:
      type: object
      description: addQty creates a missing line, also with a qtyDelta of 0, and the counted quantity stops at 0.
      required: [ id, type, occurredAt ]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/StockCountOperationType' }
        occurredAt: { type: string, format: date-time }
        scope: { $ref: '#/components/schemas/StockCountScope' }
        productId: { type: string, format: uuid }
        qtyDelta: { $ref: '#/components/schemas/QuantityDelta' }
    StockCountOperations:
      type: object
      required: [ storeId, operations ]
      properties:
        storeId: { type: string, format: uuid }
        operations:
          type: array
          items: { $ref: '#/components/schemas/StockCountOperation' }
          minItems: 1
          maxItems: 5000
    StockCountLine:
      type: object
      required: [ productId, name, unit, isCounted, countedQty, expectedQty, differenceValue ]
      properties:
        productId: { type: string, format: uuid }
        name: { type: string }
        unit: { $ref: '#/components/schemas/Unit' }
        isCounted: { type: boolean, description: False for a product that a full count sets to 0. }
        countedQty: { $ref: '#/components/schemas/QuantitySum' }
        expectedQty:
          allOf:
            - { $ref: '#/components/schemas/QuantitySum' }
          description: The balance at the moment of counting.
        differenceValue: { type: integer, format: int64, description: At purchase price. }
    StockCountSummary:
      type: object
      required: [ id, storeId, number, scope, status, createdAt, lineCount ]
      properties:
        id: { type: string, format: uuid }
        storeId: { type: string, format: uuid }
        number: { type: integer }
        scope: { $ref: '#/components/schemas/StockCountScope' }
        status: { $ref: '#/components/schemas/StockCountStatus' }
        createdAt: { type: string, format: date-time }
        postedAt: { type: string, format: date-time }
        lineCount: { type: integer }
    StockCountPage:
      type: object
      required: [ items ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StockCountSummary' } }
        nextCursor:
          type: string
          description: Absent on the last page.
          x-go-type-skip-optional-pointer: true
    StockCount:
      type: object
      required: [ id, storeId, number, scope, status, createdAt, version, createdByName, differenceValue, lines ]
      properties:
        id: { type: string, format: uuid }
        storeId: { type: string, format: uuid }
        number: { type: integer }
        scope: { $ref: '#/components/schemas/StockCountScope' }
        status: { $ref: '#/components/schemas/StockCountStatus' }
        createdAt: { type: string, format: date-time }
        postedAt: { type: string, format: date-time }
        version: { type: integer, format: int64 }
        createdByName: { type: string }
        differenceValue: { type: integer, format: int64 }
        lines: { type: array, items: { $ref: '#/components/schemas/StockCountLine' } }
    PaymentMethod: { type: string, enum: [ cash, card, split ] }
    RefundMethod: { type: string, enum: [ cash, card ] }
    SaleMark:
      type: string
      description: Why the owner should look at a sale.
      enum: [ price_differs, tax_differs, discount_not_allowed, unknown_product ]
    SentCurrencyExponent:
      type: integer
      minimum: 0
      maximum: 4
      description: >-
        The exponent of the request's amounts. When the currency was corrected after they were
        entered, the amounts are stored converted. Defaults to the organization's exponent.
    SaleLineInput:
      type: object
      required: [ qty, price ]
      properties:
        productId: { type: string, format: uuid }
        barcode:
          allOf:
            - { $ref: '#/components/schemas/Barcode' }
          description: Names the line when no product has this barcode.
        qty: { $ref: '#/components/schemas/Quantity' }
        price: { $ref: '#/components/schemas/Amount' }
        discount:
          allOf:
            - { $ref: '#/components/schemas/Amount' }
          description: Includes the line's share of a cart discount.
          x-go-type-skip-optional-pointer: true
        taxRate:
          allOf:
            - { $ref: '#/components/schemas/TaxRate' }
          x-go-type-skip-optional-pointer: true
    SaleInput:
      type: object
      required: [ id, storeId, lines, total, method, createdAt ]
      properties:
        id: { type: string, format: uuid }
        storeId: { type: string, format: uuid }
        lines:
          type: array
          items: { $ref: '#/components/schemas/SaleLineInput' }
          minItems: 1
          maxItems: 5000
        total: { $ref: '#/components/schemas/Amount' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        tendered:
          allOf:
            - { $ref: '#/components/schemas/Amount' }
          description: Required for cash and split.
        cardAmount:
          allOf:
            - { $ref: '#/components/schemas/Amount' }
          description: Required for split.
        taxIncluded: { type: boolean, x-go-type-skip-optional-pointer: true }
        shiftId: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        cashierMembershipId:
          type: string
          format: uuid
          description: The seller. Defaults to the caller.
        currencyExponent: { $ref: '#/components/schemas/SentCurrencyExponent' }
    SaleLine:
      type: object
      required: [ lineNumber, name, unit, qty, price, discount, taxRate, tax, total, refundedQty ]
      properties:
        lineNumber: { type: integer }
        productId: { type: string, format: uuid }
        name: { type: string }
        unit: { $ref: '#/components/schemas/Unit' }
        qty: { $ref: '#/components/schemas/Quantity' }
        price: { $ref: '#/components/schemas/Amount' }
        discount: { $ref: '#/components/schemas/Amount' }
        taxRate: { $ref: '#/components/schemas/TaxRate' }
        tax: { $ref: '#/components/schemas/Amount' }
        total: { $ref: '#/components/schemas/Amount' }
        refundedQty: { $ref: '#/components/schemas/Quantity' }
    RefundLineInput:
      type: object
      required: [ lineNumber, qty ]
      properties:
        lineNumber: { $ref: '#/components/schemas/Count' }
        qty: { $ref: '#/components/schemas/Quantity' }
    RefundInput:
      type: object
      required: [ id, lines, method, returnsToStock ]
      properties:
        id: { type: string, format: uuid }
        lines:
          type: array
          items: { $ref: '#/components/schemas/RefundLineInput' }
          minItems: 1
          maxItems: 5000
        method: { $ref: '#/components/schemas/RefundMethod' }
        returnsToStock: { type: boolean }
        shiftId: { type: string, format: uuid }
    RefundLine:
      type: object
      required: [ lineNumber, name, qty, total ]
      properties:
        lineNumber: { type: integer }
        name: { type: string }
        qty: { $ref: '#/components/schemas/Quantity' }
        total: { $ref: '#/components/schemas/Amount' }
    Refund:
      type: object
      required: [ id, saleId, lines, total, method, returnsToStock, memberName, createdAt ]
      properties:
        id: { type: string, format: uuid }
        saleId: { type: string, format: uuid }
        lines: { type: array, items: { $ref: '#/components/schemas/RefundLine' } }
        total: { $ref: '#/components/schemas/Amount' }
        method: { $ref: '#/components/schemas/RefundMethod' }
        returnsToStock: { type: boolean }
        memberName: { type: string }
        createdAt: { type: string, format: date-time }
    Sale:
      type: object
      required:
        [
          id,
          number,
          storeId,
          total,
          method,
          marks,
          localDate,
          createdAt,
          cashierMembershipId,
          lines,
          cashAmount,
          cardAmount,
          taxIncluded
        ]
      properties:
        id: { type: string, format: uuid }
        number:
          type: string
          description: The first 12 hexadecimal digits of id, printed on the receipt.
        storeId: { type: string, format: uuid }
        total: { $ref: '#/components/schemas/Amount' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        marks: { type: array, items: { $ref: '#/components/schemas/SaleMark' } }
        localDate: { $ref: '#/components/schemas/LocalDate' }
        createdAt: { type: string, format: date-time }
        cashierMembershipId: { type: string, format: uuid }
        lines: { type: array, items: { $ref: '#/components/schemas/SaleLine' } }
        cashAmount: { $ref: '#/components/schemas/Amount' }
        cardAmount: { $ref: '#/components/schemas/Amount' }
        tendered: { $ref: '#/components/schemas/Amount' }
        change: { $ref: '#/components/schemas/Amount' }
        taxIncluded: { type: boolean }
        shiftId: { type: string, format: uuid }
        orderId: { type: string, format: uuid }
    SaleDetail:
      type: object
      required: [ sale, cashierName, refunds ]
      properties:
        sale: { $ref: '#/components/schemas/Sale' }
        cashierName: { type: string }
        refunds: { type: array, items: { $ref: '#/components/schemas/Refund' } }
    SaleListItem:
      type: object
      required: [ id, number, storeId, total, method, marks, localDate, createdAt, cashierName, lineCount, refundedTotal ]
      properties:
        id: { type: string, format: uuid }
        number:
          type: string
          description: The first 12 hexadecimal digits of id, printed on the receipt.
        storeId: { type: string, format: uuid }
        total: { $ref: '#/components/schemas/Amount' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        marks: { type: array, items: { $ref: '#/components/schemas/SaleMark' } }
        localDate: { $ref: '#/components/schemas/LocalDate' }
        createdAt: { type: string, format: date-time }
        cashierName: { type: string }
        lineCount: { type: integer }
        refundedTotal: { $ref: '#/components/schemas/Amount' }
    SalePage:
      type: object
      required: [ items ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SaleListItem' } }
        nextCursor:
          type: string
          description: Absent on the last page.
          x-go-type-skip-optional-pointer: true
    DiscardedSale:
      type: object
      required: [ id, payload, reason ]
      properties:
        id: { type: string, format: uuid }
        payload:
          type: string
          minLength: 1
          maxLength: 2000000
          description: The outbox record as stored on the phone.
        reason: { type: string, maxLength: 200 }
    UnknownBarcode:
      type: object
      required: [ barcode, saleCount, lastPrice, lastSoldAt ]
      properties:
        barcode: { type: string }
        saleCount: { type: integer }
        lastPrice: { $ref: '#/components/schemas/Amount' }
        lastSoldAt: { type: string, format: date-time }
    UnknownBarcodeList:
      type: object
      required: [ items ]
      properties: { items: { type: array, items: { $ref: '#/components/schemas/UnknownBarcode' } } }
    ProductIdList:
      type: object
      required: [ items ]
      properties: { items: { type: array, items: { type: string, format: uuid } } }
    ShiftOpening:
      type: object
      required: [ storeId, deviceId, openingCash, openedAt ]
      properties:
        storeId: { type: string, format: uuid }
        deviceId: { type: string, format: uuid }
        openingCash: { $ref: '#/components/schemas/Amount' }
        openedAt: { type: string, format: date-time }
        currencyExponent: { $ref: '#/components/schemas/SentCurrencyExponent' }
        membershipId: { type: string, format: uuid, description: Defaults to the caller. }
    CashDirection: { type: string, enum: [ in, out ] }
    CashMovement:
      type: object
      required: [ id, direction, amount, note, occurredAt ]
      properties:
        id: { type: string, format: uuid }
        direction: { $ref: '#/components/schemas/CashDirection' }
        amount: { $ref: '#/components/schemas/Amount' }
        note: { type: string, maxLength: 200 }
        occurredAt: { type: string, format: date-time }
        currencyExponent: { $ref: '#/components/schemas/SentCurrencyExponent' }
        membershipId: { type: string, format: uuid, description: Defaults to the caller. }
    ShiftClosing:
      type: object
      required: [ countedCash, closedAt ]
      properties:
        countedCash: { $ref: '#/components/schemas/Amount' }
        closedAt: { type: string, format: date-time }
        currencyExponent: { $ref: '#/components/schemas/SentCurrencyExponent' }
        membershipId: { type: string, format: uuid, description: Defaults to the caller. }
    Shift:
      type: object
      required:
        [
          id,
          storeId,
          openedByName,
          openedAt,
          openingCash,
          saleCount,
          cashSales,
          cardSales,
          cashRefunds,
          cardRefunds,
          cashIn,
          cashOut,
          expectedCash,
          cashMovements
        ]
      properties:
        id: { type: string, format: uuid }
        storeId: { type: string, format: uuid }
        openedByName: { type: string }
        openedAt: { type: string, format: date-time }
        closedAt: { type: string, format: date-time }
        openingCash: { $ref: '#/components/schemas/Amount' }
        saleCount: { type: integer }
        cashSales: { type: integer, format: int64 }
        cardSales: { type: integer, format: int64 }
        cashRefunds: { type: integer, format: int64 }
        cardRefunds: { type: integer, format: int64 }
        cashIn: { type: integer, format: int64 }
        cashOut: { type: integer, format: int64 }
        expectedCash: { type: integer, format: int64 }
        countedCash: { $ref: '#/components/schemas/Amount' }
        difference: { type: integer, format: int64 }
        cashMovements: { type: array, items: { $ref: '#/components/schemas/CashMovement' } }
    ShiftPage:
      type: object
      required: [ items ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Shift' } }
        nextCursor:
          type: string
          description: Absent on the last page.
          x-go-type-skip-optional-pointer: true
    OrderStatus: { type: string, enum: [ placed, confirmed, ready, handed_over, cancelled ] }
    OrderFilter:
      type: string
      enum: [ open, placed, confirmed, ready, handed_over, cancelled ]
    OrderLineInput:
      type: object
      required: [ productId, qty, price ]
      properties:
        productId: { type: string, format: uuid }
        qty: { $ref: '#/components/schemas/Quantity' }
        price: { $ref: '#/components/schemas/Amount' }
    OrderInput:
      type: object
      required: [ id, storeId, customerName, isPickup, lines ]
      properties:
        id: { type: string, format: uuid }
        storeId: { type: string, format: uuid }
        customerName: { $ref: '#/components/schemas/Name' }
        customerPhone: { type: string, maxLength: 32, x-go-type-skip-optional-pointer: true }
        isPickup: { type: boolean }
        lines:
          type: array
          items: { $ref: '#/components/schemas/OrderLineInput' }
          minItems: 1
          maxItems: 5000
        currencyExponent: { $ref: '#/components/schemas/SentCurrencyExponent' }
    OrderUpdate:
      type: object
      required: [ customerName, isPickup, lines ]
      properties:
        customerName: { $ref: '#/components/schemas/Name' }
        customerPhone: { type: string, maxLength: 32, x-go-type-skip-optional-pointer: true }
        isPickup: { type: boolean }
        lines:
          type: array
          items: { $ref: '#/components/schemas/OrderLineInput' }
          minItems: 1
          maxItems: 5000
        currencyExponent: { $ref: '#/components/schemas/SentCurrencyExponent' }
    OrderLine:
      type: object
      required: [ productId, name, unit, qty, price, taxRate, total ]
      properties:
        productId: { type: string, format: uuid }
        name: { type: string }
        unit: { $ref: '#/components/schemas/Unit' }
        qty: { $ref: '#/components/schemas/Quantity' }
        price: { $ref: '#/components/schemas/Amount' }
        taxRate: { $ref: '#/components/schemas/TaxRate' }
        total: { $ref: '#/components/schemas/Amount' }
    OrderStatusEvent:
      type: object
      required: [ status, changedAt ]
      properties:
        status: { $ref: '#/components/schemas/OrderStatus' }
        changedAt: { type: string, format: date-time }
    Order:
      type: object
      required:
        [
          id,
          number,
          storeId,
          customerName,
          isPickup,
          lines,
          taxIncluded,
          total,
          status,
          nextStatuses,
          history,
          createdAt,
          statusChangedAt
        ]
      properties:
        id: { type: string, format: uuid }
        number: { type: integer }
        storeId: { type: string, format: uuid }
        customerName: { type: string }
        customerPhone: { type: string, x-go-type-skip-optional-pointer: true }
        isPickup: { type: boolean }
        lines: { type: array, items: { $ref: '#/components/schemas/OrderLine' } }
        taxIncluded: { type: boolean }
        total: { $ref: '#/components/schemas/Amount' }
        status: { $ref: '#/components/schemas/OrderStatus' }
        nextStatuses:
          type: array
          items: { $ref: '#/components/schemas/OrderStatus' }
          description: The statuses that the caller may set.
        history: { type: array, items: { $ref: '#/components/schemas/OrderStatusEvent' } }
        saleId: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        statusChangedAt: { type: string, format: date-time }
    OrderPage:
      type: object
      required: [ items ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Order' } }
        nextCursor:
          type: string
          description: Absent on the last page.
          x-go-type-skip-optional-pointer: true
    OrderStatusChange:
      type: object
      required: [ status ]
      properties:
        status: { $ref: '#/components/schemas/OrderStatus' }
        sale:
          allOf:
            - { $ref: '#/components/schemas/SaleInput' }
          description: The payment taken at hand-over. Absent means paid elsewhere.
    StoreOrderSummary:
      type: object
      required: [ storeId, placedCount, confirmedCount, readyCount, handedOverCount, cancelledCount, openTotal ]
      properties:
        storeId: { type: string, format: uuid }
        placedCount: { type: integer }
        confirmedCount: { type: integer }
        readyCount: { type: integer }
        handedOverCount: { type: integer }
        cancelledCount: { type: integer }
        openTotal: { type: integer, format: int64 }
    OrderSummary:
      type: object
      required: [ items ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StoreOrderSummary' } }
    DailyTurnover:
      type: object
      required: [ date, turnover ]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
        turnover: { type: integer, format: int64 }
    TurnoverByMethod:
      type: object
      required: [ cash, card ]
      properties:
        cash: { type: integer, format: int64 }
        card: { type: integer, format: int64 }
    TopProduct:
      type: object
      required: [ productId, name, unit, qty, revenue ]
      properties:
        productId: { type: string, format: uuid }
        name: { type: string }
        unit: { $ref: '#/components/schemas/Unit' }
        qty: { $ref: '#/components/schemas/QuantitySum' }
        revenue: { type: integer, format: int64 }
    Dashboard:
      type: object
      required: [ turnover, saleCount, lastWeekTurnover, dailyTurnover, topProducts ]
      properties:
        turnover:
          type: integer
          format: int64
          description: Today, by each store's own calendar.
        saleCount: { type: integer }
        lastWeekTurnover:
          type: integer
          format: int64
          description: The same weekday a week ago, up to the same time of day.
        dailyTurnover:
          type: array
          items: { $ref: '#/components/schemas/DailyTurnover' }
          description: The last 7 days.
        topProducts:
          type: array
          items: { $ref: '#/components/schemas/TopProduct' }
          description: Today's top 5 by quantity.
    StoreTurnover:
      type: object
      required: [ storeId, name, turnover, saleCount ]
      properties:
        storeId: { type: string, format: uuid }
        name: { type: string }
        turnover: { type: integer, format: int64 }
        saleCount: { type: integer }
    CashierTurnover:
      type: object
      required: [ membershipId, name, turnover, saleCount, refunds, discounts, markedSaleCount, paidElsewhere ]
      properties:
        membershipId: { type: string, format: uuid }
        name: { type: string }
        turnover: { type: integer, format: int64 }
        saleCount: { type: integer }
        refunds: { type: integer, format: int64 }
        discounts: { type: integer, format: int64 }
        markedSaleCount: { type: integer }
        paidElsewhere: { type: integer, format: int64 }
    Analytics:
      type: object
      required:
        [
          turnover,
          dailyTurnover,
          turnoverByMethod,
          topByQuantity,
          topByRevenue,
          saleCount,
          averageSale,
          previousTurnover,
          revenueWithoutCost,
          refunds,
          discounts,
          tax,
          net,
          paidElsewhere,
          byStore,
          byCashier
        ]
      properties:
        turnover: { type: integer, format: int64 }
        dailyTurnover:
          type: array
          items: { $ref: '#/components/schemas/DailyTurnover' }
          description: One entry for every day of the range.
        turnoverByMethod: { $ref: '#/components/schemas/TurnoverByMethod' }
        topByQuantity: { type: array, items: { $ref: '#/components/schemas/TopProduct' } }
        topByRevenue: { type: array, items: { $ref: '#/components/schemas/TopProduct' } }
        saleCount: { type: integer }
        averageSale: { type: integer, format: int64 }
        previousTurnover:
          type: integer
          format: int64
          description: The period of equal length that ends the day before from.
        grossProfit:
          type: integer
          format: int64
          description: Revenue without tax, minus cost, of the lines that have a cost, less their refunds. Absent when no line has
            a cost.
        revenueWithoutCost:
          type: integer
          format: int64
          description: The revenue that grossProfit leaves out.
        refunds: { type: integer, format: int64 }
        discounts: { type: integer, format: int64 }
        tax: { type: integer, format: int64, description: Charged minus refunded. }
        net: { type: integer, format: int64, description: Turnover minus refunds. }
        paidElsewhere:
          type: integer
          format: int64
          description: Orders handed over without a sale.
        byStore: { type: array, items: { $ref: '#/components/schemas/StoreTurnover' } }
        byCashier: { type: array, items: { $ref: '#/components/schemas/CashierTurnover' } }
    StoreQuantity:
      type: object
      required: [ storeId, name, quantity ]
      properties:
        storeId: { type: string, format: uuid }
        name: { type: string }
        quantity: { $ref: '#/components/schemas/QuantitySum' }
    ProductReceipt:
      type: object
      required: [ receiptId, number, supplier, qty, unitCost, postedAt ]
      properties:
        receiptId: { type: string, format: uuid }
        number: { type: integer }
        supplier: { type: string }
        qty: { $ref: '#/components/schemas/QuantitySum' }
        unitCost: { $ref: '#/components/schemas/Amount' }
        postedAt: { type: string, format: date-time }
    ProductReport:
      type: object
      required: [ productId, name, unit, qty, revenue, dailyTurnover, stock, lastReceipts ]
      properties:
        productId: { type: string, format: uuid }
        name: { type: string }
        unit: { $ref: '#/components/schemas/Unit' }
        qty: { $ref: '#/components/schemas/QuantitySum' }
        revenue: { type: integer, format: int64 }
        dailyTurnover: { type: array, items: { $ref: '#/components/schemas/DailyTurnover' } }
        stock: { type: array, items: { $ref: '#/components/schemas/StoreQuantity' } }
        lastReceipts: { type: array, items: { $ref: '#/components/schemas/ProductReceipt' } }
    ExportDataSet:
      type: string
      enum: [ sales, stock, receipts, orders, movements, reorder ]
    ExportCellType: { type: string, enum: [ text, number, date ] }
    ExportColumn:
      type: object
      required: [ header, type, width, numberFormat ]
      properties:
        header: { type: string }
        type: { $ref: '#/components/schemas/ExportCellType' }
        width: { type: integer }
        numberFormat: { type: string }
    ExportSheet:
      type: object
      required: [ name, columns, rows ]
      properties:
        name: { type: string }
        columns: { type: array, items: { $ref: '#/components/schemas/ExportColumn' } }
        rows:
          type: array
          items: { type: array, items: {} }
          description: A date cell is store time written as YYYY-MM-DDTHH:mm:ss, and an empty cell is null.
    Export:
      type: object
      required: [ fileName, rowCount ]
      properties:
        fileName: { type: string }
        rowCount: { type: integer }
        sheets:
          type: array
          items: { $ref: '#/components/schemas/ExportSheet' }
          description: 'Absent above 10,000 rows: download the file instead.'
