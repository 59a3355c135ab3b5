def request_quote(client, club_coins_in):
    return client.post("/exchange/quote", json={"clubCoinsIn": club_coins_in})


def create_quote_id(client, club_coins_in):
    return request_quote(client, club_coins_in).json["quoteId"]


def confirm_quote(client, quote_id):
    return client.post("/exchange", json={"quoteId": quote_id})


def exchange_coins(client, club_coins_in):
    return confirm_quote(client, create_quote_id(client, club_coins_in))
